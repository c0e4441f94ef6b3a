* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--ink);
  font: var(--text-body) / 1.5 'DM Sans', Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}
a {
  color: var(--deep-pink);
}
:focus-visible {
  outline: 2px solid var(--pink);
  outline-offset: 2px;
}
header {
  background: var(--navy);
  color: var(--white);
  border-radius: 0 0 var(--radius-hero) var(--radius-hero);
}
header p,
header .label {
  color: var(--muted);
}
header > div,
main {
  display: grid;
  gap: var(--space-md);
  max-width: 1120px;
  margin: auto;
  padding: var(--space-xl) var(--space-lg);
}
header.narrow > div,
main.narrow {
  max-width: 440px;
}
header.narrow > div {
  gap: var(--space-xs);
}
h1 {
  font-size: var(--text-total);
  line-height: 1.25;
}
h2 {
  font-size: var(--text-header);
}
ul {
  list-style: none;
  padding: 0;
}
li {
  padding: var(--space-md) 0;
  border-top: 1px solid var(--line);
}
li:last-child {
  padding-bottom: 0;
}
.label {
  font-size: var(--text-label);
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
  color: var(--grey);
}
.hint {
  color: var(--grey);
  font-size: var(--text-support);
}
.figure {
  font: 700 var(--text-figure) / 1.3 Inter, system-ui, sans-serif;
}
.code {
  font: 700 var(--text-total) / 1.3 Inter, system-ui, sans-serif;
  letter-spacing: 0.12em;
  user-select: all;
  padding: var(--space-xs) var(--space-md);
  border-radius: var(--radius-tag);
  justify-self: start;
}
.message {
  white-space: pre-line;
}
.columns {
  display: grid;
  gap: var(--space-md);
  align-items: start;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 400px), 1fr));
}
.stack,
.card {
  display: grid;
  gap: var(--space-md);
  grid-template-columns: minmax(0, 1fr);
}
li.stack {
  gap: var(--space-sm);
}
.card {
  background: var(--white);
  border-radius: var(--radius-card);
  box-shadow: var(--shadow-card);
  padding: var(--space-lg);
}
.row {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
  align-items: end;
}
.row.apart {
  justify-content: space-between;
  align-items: center;
}
.details {
  background: var(--inset);
  border-radius: var(--radius-control);
  padding: var(--space-md);
}
dt {
  color: var(--grey);
}
dd {
  font-weight: 700;
}
label {
  display: grid;
  gap: var(--space-xs);
  flex: 1 1 34%;
  font-size: var(--text-support);
  font-weight: 700;
}
input,
select,
button,
.button {
  min-height: var(--touch);
  border-radius: var(--radius-control);
  font: inherit;
  font-size: var(--text-body);
}
input,
select {
  width: 100%;
  padding: 0 var(--space-md);
  border: 1px solid var(--disabled);
  background: var(--inset);
  color: inherit;
  font-weight: 400;
}
button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  padding: 0 var(--space-lg);
  border: 0;
  background: var(--tint);
  color: var(--deep-pink);
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
button:active,
.button:active {
  opacity: 0.75;
}
header .button {
  background: var(--glass);
  color: var(--white);
}
.primary,
header .primary {
  background: var(--deep-pink);
  color: var(--white);
}
.quiet {
  background: none;
  color: var(--grey);
}
.pinned {
  position: sticky;
  top: var(--space-sm);
}
summary {
  color: var(--deep-pink);
  font-weight: 700;
  cursor: pointer;
  padding: var(--space-md) 0;
  margin: calc(-1 * var(--space-md)) 0;
}
details[open] summary {
  margin-bottom: 0;
}
.notice {
  padding: var(--space-md);
  border-radius: var(--radius-control);
}
.pill {
  padding: 2px var(--space-sm);
  border-radius: var(--radius-pill);
  font-size: var(--text-caption);
  font-weight: 700;
  white-space: nowrap;
}
.notice,
.pill,
.code {
  background: var(--tone-fill);
  color: var(--tone-text);
}
