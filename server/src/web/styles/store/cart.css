.stepper {
  display: flex;
  align-items: center;
  justify-content: space-between;
  border-radius: var(--radius-pill);
  background: var(--inset);
  box-shadow: inset 0 0 0 1px var(--line);
}

.stepper button {
  --icon: 16px;
  display: grid;
  flex: none;
  place-items: center;
  width: var(--touch);
  height: var(--touch);
  border: 6px solid transparent;
  border-radius: 50%;
  background: var(--deep-pink) padding-box;
  color: var(--white);
  outline-offset: -3px;
}

.stepper button:disabled {
  background-color: var(--disabled);
}

.stepper b {
  min-width: 18px;
  text-align: center;
}

.stepper input {
  width: 3.75rem;
  height: var(--touch);
  border: 0;
  border-radius: var(--radius-pill);
  background: none;
  color: inherit;
  font-size: 1rem;
  font-weight: 700;
  text-align: center;
  appearance: textfield;
  outline-offset: -2px;
}

.stepper ::-webkit-inner-spin-button {
  display: none;
}

.cart-row {
  --thumb: clamp(56px, 18vw, 84px);
  display: flex;
  gap: var(--space-md);
  padding: var(--space-md);
}

.cart-row form {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
}

.cart-row .name {
  min-height: 28px;
  margin-right: 36px;
}

.cart-row .round {
  --icon: 18px;
  position: absolute;
  top: -10px;
  right: -8px;
  color: var(--grey);
}

.cart-row .round:hover {
  color: var(--red);
}

.cart-row .spread {
  gap: var(--space-xs);
  margin-top: auto;
  padding-top: var(--space-sm);
}

.price-pill {
  padding: 3px 10px;
  border-radius: var(--radius-pill);
  background: var(--tint);
  color: var(--deep-pink);
}

.action-bar {
  position: sticky;
  bottom: 0;
  z-index: 2;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm) var(--space-md);
  margin: auto calc(var(--gutter) * -1) calc(var(--gutter) * -1);
  padding: var(--space-md) var(--space-lg);
  background: var(--white);
  box-shadow: 0 0 0 1px var(--line), var(--shadow-large);
}

.action-bar .button {
  flex: 1 0 0;
  min-width: max-content;
}

.sum {
  flex: 1 0 auto;
  color: var(--grey);
  font-size: var(--text-caption);
  line-height: 1.3;
}

.sum b {
  display: block;
  color: var(--deep-pink);
  font-size: clamp(1rem, 5.6vw, var(--text-total));
  letter-spacing: -0.02em;
}

.bill {
  display: grid;
  gap: var(--space-xs);
}

@media (min-width: 37.5em) {
  .action-bar {
    bottom: var(--space-md);
    margin: 0;
    border-radius: var(--radius-card);
  }
}

/* With the keyboard open, or large text, there is no room to spare. */
@media (max-height: 30em) {
  .action-bar {
    position: static;
  }
}

/* In one column, the order comes before the fields and its total after them. */
@media (max-width: 52.49em) {
  .reckoning {
    display: contents;
  }

  .summary {
    order: -1;
  }
}

@media (min-width: 52.5em) {
  .reckoning {
    position: sticky;
    top: var(--space-lg);
  }
}
