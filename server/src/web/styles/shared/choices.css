.choices {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}

.choices label {
  position: relative;
  display: flex;
}

.choices input {
  position: absolute;
  z-index: 1;
  width: 100%;
  height: 100%;
  opacity: 0;
}

.choices input:enabled {
  cursor: pointer;
}

.choice {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-width: 52px;
  min-height: var(--touch);
  padding: var(--space-sm) var(--space-md);
  border: 1px solid var(--grey);
  border-radius: var(--radius-control);
  font-family: Inter, sans-serif;
  line-height: 1.35;
  text-align: center;
  transition: background-color 0.18s, border-color 0.18s;
}

.choice :is(small, .amount) {
  font-size: var(--text-caption);
}

:hover + .choice {
  border-color: var(--deep-pink);
}

:focus-visible + .choice {
  outline: 2px solid var(--focus);
  outline-offset: 2px;
}

:checked + .choice {
  border-color: var(--deep-pink);
  background: var(--wash);
  color: var(--deep-pink);
  box-shadow: inset 0 0 0 1px var(--deep-pink);
}

:disabled + .choice {
  border: 1px dashed var(--disabled);
  color: var(--grey);
}

.chips label {
  flex: auto;
}

.chips :enabled + .choice small {
  color: var(--amber);
}

.segments {
  flex-wrap: nowrap;
}

.segments label {
  flex: auto;
  min-width: 68px;
}

.segments .choice {
  justify-content: start;
  gap: var(--space-xs);
  padding: var(--space-md) var(--space-xs);
  font: var(--text-support) / 1.2 'DM Sans', sans-serif;
}

.rows label {
  width: 100%;
}

.rows .choice {
  display: grid;
  grid-template-columns: auto 1fr auto;
  gap: 2px 10px;
  padding-block: var(--space-md);
  text-align: left;
}

.rows .choice::before {
  content: '';
  width: 18px;
  height: 18px;
  border: 1.5px solid var(--grey);
  border-radius: 50%;
}

.rows :checked + .choice::before {
  border: 6px solid;
}

.rows .choice .amount {
  font-size: var(--text-support);
}

.rows small {
  grid-column: 2 / -1;
}
