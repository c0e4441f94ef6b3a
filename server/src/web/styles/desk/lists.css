.jump {
  position: relative;
  display: inline-block;
  color: var(--deep-pink);
  font-weight: 700;
}

/* Makes room for a thumb without moving the text. */
.jump::after {
  content: '';
  position: absolute;
  inset: -13px calc(var(--space-xs) * -1);
}

.jump:is(:hover, :active) {
  text-decoration: underline;
}

.subjects {
  display: flex;
  flex-wrap: wrap;
  gap: 0 var(--space-lg);
  font-size: var(--text-support);
  line-height: 1.5rem;
  isolation: isolate;
}

/* Where links wrap, one's spare room must not cover the other's words. */
.subjects .jump::after {
  z-index: -1;
}

.buttons > * {
  flex: 1 0 auto;
}

.button.confirm {
  font-family: Inter, sans-serif;
}

:is(.buttons, .ruled, .tiles):empty {
  display: none;
}

.ruled > * + * {
  margin-top: var(--space-md);
  padding-top: var(--space-md);
  border-top: 1px solid var(--line);
}

.entry {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: var(--space-sm) var(--space-md);
}

.badge {
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  margin-top: 2px;
  border-radius: var(--radius-control);
  background: var(--tone-fill);
  color: var(--tone-icon);
}

.task,
.tile {
  border-radius: var(--radius-section);
}

.task > :is(.stake, .about, .buttons) {
  grid-column: 1 / -1;
}

.task > .buttons {
  margin-top: var(--space-xs);
}

.stake b {
  font-size: var(--text-header);
}

.about {
  font-size: var(--text-support);
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(17.5rem, 100%), 1fr));
  gap: var(--space-md);
}

.tile {
  display: flex;
  flex-direction: column;
  gap: 2px;
  transition: border-color 0.12s;
}

.tile:is(:hover, :active) {
  border-color: var(--pink);
}

.tile > :nth-last-child(2) {
  flex: 1;
}

.tile > :last-child {
  margin-top: var(--space-sm);
  padding-top: 10px;
  border-top: 1px solid var(--line);
}

.pager {
  display: grid;
  grid-template-columns: minmax(0, 140px) auto minmax(0, 140px);
  align-items: center;
  justify-content: space-between;
  gap: var(--space-lg);
}

@media (min-width: 52.5em) {
  .wrap > .task {
    grid-template-columns: auto 1fr auto;
    gap: 2px var(--space-lg);
  }

  .wrap > .task > .stake {
    grid-column: 3;
    flex-direction: row-reverse;
    align-self: start;
    justify-content: flex-start;
    gap: var(--space-lg);
  }

  .wrap > .task > .about {
    grid-column: 2;
  }

  .wrap > .task > .buttons {
    grid-column: 3;
    align-self: end;
    justify-self: end;
    margin-top: calc(var(--space-md) * -1);
  }
}
