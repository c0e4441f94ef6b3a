.button,
.round {
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  transition: transform 0.12s, filter 0.12s, background-color 0.12s;
}

.button {
  gap: 6px;
  min-height: 50px;
  padding: var(--space-sm) var(--space-lg);
  border: 1.5px solid transparent;
  border-radius: var(--radius-control);
  background: var(--deep-pink);
  color: var(--white);
  font: 700 var(--text-card-title) / 1.25 'DM Sans', sans-serif;
  text-align: center;
}

.button.small {
  min-height: var(--touch);
  font-size: var(--text-support);
}

.button.outline {
  border-color: currentColor;
  background: var(--white);
  color: var(--deep-pink);
}

.button.plain {
  background: none;
  color: var(--deep-pink);
}

.round {
  flex: none;
  width: var(--touch);
  height: var(--touch);
  border-radius: 50%;
  background: var(--glass);
}

.count {
  min-width: 20px;
  padding-inline: 5px;
  border-radius: var(--radius-pill);
  background: var(--deep-pink);
  color: var(--white);
  font-size: var(--text-label);
  font-weight: 700;
  line-height: 20px;
  text-align: center;
  white-space: nowrap;
}

.round .count {
  position: absolute;
  top: -4px;
  right: -4px;
  box-shadow: 0 0 0 2px var(--navy);
}

.link {
  margin: calc(var(--space-md) * -1);
  padding: var(--space-md);
  color: var(--deep-pink);
  font-weight: 700;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}

@media (hover: hover) {
  .button:hover {
    filter: brightness(0.92);
  }

  .button:is(.outline, .plain):hover {
    background: var(--wash);
    filter: none;
  }

  .dark .round:hover {
    background: var(--pink-glass);
  }

  .link:hover {
    text-decoration: underline;
  }
}

button:enabled:active,
a.button:active,
a.round:active {
  transform: scale(0.97);
}

button.button:disabled {
  background: var(--disabled);
  color: var(--ink);
  filter: none;
}

[aria-busy] {
  position: relative;
  -webkit-text-fill-color: transparent;
  cursor: progress;
}

[aria-busy] .icon {
  stroke: none;
}

[aria-busy]::after {
  content: '';
  position: absolute;
  inset: 0;
  width: 18px;
  height: 18px;
  margin: auto;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.7s linear infinite;
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
