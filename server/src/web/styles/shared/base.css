*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}

html {
  color-scheme: only light;
  scroll-padding: var(--space-lg) 0 110px;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

body {
  --gutter: var(--space-lg);
  --focus: var(--deep-pink);
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  min-height: 100dvh;
  background: var(--page);
  color: var(--ink);
  font: var(--text-body) / 1.5 'DM Sans', system-ui, sans-serif;
  overflow-wrap: anywhere;
}

main {
  flex: 1;
}

/* DM Sans has neither ₦ nor the letters that people's names need. */
.typed,
.amount,
input,
select,
textarea {
  font-family: Inter, system-ui, sans-serif;
}

.amount {
  white-space: nowrap;
}

h1 {
  font-size: var(--text-total);
  line-height: 1.25;
  letter-spacing: -0.015em;
}

h2 {
  font-size: var(--text-card-title);
}

ul,
ol,
fieldset {
  padding: 0;
  border: 0;
  list-style: none;
}

a,
button {
  color: inherit;
  touch-action: manipulation;
}

a {
  text-decoration: none;
}

button {
  padding: 0;
  border: 0;
  background: none;
  font: inherit;
  cursor: pointer;
}

img {
  display: block;
}

small,
.quiet {
  font-size: var(--text-support);
}

:disabled {
  cursor: not-allowed;
}

:focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: 2px;
}

.dark {
  --focus: var(--light-pink);
  background: var(--navy);
  color: var(--white);
}

.quiet,
.label {
  color: var(--grey);
}

.label {
  padding: 0;
  font: 700 var(--text-label) / 1.5 'DM Sans', Inter, sans-serif;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.error {
  color: var(--red);
  font-size: var(--text-support);
  font-weight: 700;
}

.written {
  white-space: pre-line;
}

.centred {
  text-align: center;
}

.icon {
  flex: none;
  width: var(--icon, 20px);
  height: var(--icon, 20px);
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@keyframes rise {
  from {
    opacity: 0;
    transform: translateY(20px);
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
    scroll-behavior: auto !important;
  }
}
