/* Text so large for its screen that words need the whole line. */
@media (max-width: 18em) {
  body {
    --gutter: var(--space-sm);
    --space-lg: var(--space-md);
    /* Headings stop growing where the largest amount would no longer fit. */
    --text-header: min(1.125rem, 9.6vw);
    --text-total: min(1.375rem, 10vw);
    --text-display: var(--text-total);
  }

  .notice > .icon,
  .button > .icon:not(:only-child),
  .lines .thumb {
    display: none;
  }

  .top-title b {
    font-size: var(--text-caption);
  }

  .top-title small {
    font-size: var(--text-label);
  }

  .button,
  .foot,
  .segments {
    flex-wrap: wrap;
  }

  .facts > div {
    display: block;
  }

  .facts :is(dt, dd) {
    max-width: none;
    text-align: left;
  }

  .rows .choice {
    grid-template-columns: auto 1fr;
  }

  .rows .choice .amount {
    grid-column: 2;
  }
}
