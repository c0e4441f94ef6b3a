@media (max-width: 18em) {
  .reviewer small,
  .badge {
    display: none;
  }

  .top-bar .wrap {
    flex-wrap: wrap;
    gap: 0;
  }

  .tabs {
    position: static;
    flex-wrap: wrap;
    order: 1;
    padding-inline: 0;
  }

  .tabs a {
    flex: auto;
    padding: var(--space-xs) var(--space-sm);
  }

  .entry {
    grid-template-columns: 1fr;
  }

  .figures > div {
    min-width: 100%;
  }

  .buttons > * {
    max-width: 100%;
  }

  .verdict .button {
    flex-basis: 100%;
  }

  .pager {
    grid-template-columns: 1fr;
  }

  .postings tr {
    display: flex;
    flex-wrap: wrap;
  }

  .postings tbody th {
    width: 100%;
  }
}
