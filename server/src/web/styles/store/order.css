.order-link {
  display: grid;
  gap: var(--space-xs);
  padding: var(--space-lg);
  border-radius: var(--radius-card);
  background: var(--wash);
  box-shadow: inset 0 0 0 1px var(--tint);
  font-size: var(--text-support);
}

.order-link .label {
  color: var(--ink);
}

.order-link a {
  padding-block: var(--space-xs);
  color: var(--deep-pink);
  font-weight: 700;
  word-break: break-all;
}

.order-link .button {
  margin-top: var(--space-sm);
}

.kept-photo {
  display: flex;
  align-items: center;
  gap: var(--space-md);
}

.kept-photo input {
  width: 22px;
  height: 22px;
  accent-color: var(--deep-pink);
}

.found {
  display: grid;
  gap: var(--space-xs);
}

.found:is(:hover, :active) {
  border-color: var(--deep-pink);
}

.found .amount {
  color: var(--deep-pink);
}

.receipt > .label {
  margin-top: var(--space-md);
}

@media print {
  body {
    background: none;
  }

  .top-bar,
  .button,
  .thumb,
  .order-link {
    display: none;
  }

  .receipt {
    border: 0;
    box-shadow: none;
    print-color-adjust: exact;
    padding-block: 12mm;
    box-decoration-break: clone;
  }

  .receipt li {
    break-inside: avoid;
  }

  /* Leaves no room for the browser to print the order's secret address. */
  @page {
    margin: 0;
  }
}
