.case .sides {
  grid-template-columns: 1fr;
}

.case .evidence {
  --thumb: 76px;
}

.verdict {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
}

.verdict .buttons {
  gap: var(--space-md);
}

.verdict .button {
  flex-basis: 140px;
  min-height: 50px;
  padding-inline: var(--space-sm);
  font-size: var(--text-card-title);
}

.bought > .side,
.payment > .notice {
  margin-top: var(--space-sm);
}

.bought > .side,
.payment > p + p {
  font-size: var(--text-support);
}

.payment > p + p {
  margin-top: 2px;
}

.postings {
  width: 100%;
  border-collapse: collapse;
  font-size: var(--text-support);
  overflow-wrap: normal;
}

.postings :is(th, td) {
  padding: 2px var(--space-sm) 2px 0;
  text-align: left;
  vertical-align: top;
}

.postings tr > :last-child {
  padding-right: 0;
}

.postings tr > :nth-child(3) {
  text-align: right;
}

.postings > :not(:last-child) > tr:last-child > * {
  padding-bottom: 10px;
}

.postings tbody th {
  padding-top: 10px;
  border-top: 1px solid var(--line);
}

.postings .quiet {
  font-weight: 400;
}

.cause::first-letter {
  text-transform: uppercase;
}

@media (min-width: 37.5em) {
  .case .sides {
    grid-template-columns: 1fr 1fr;
  }

  .case .side {
    padding: var(--space-lg);
  }

  .case .evidence {
    --thumb: 108px;
  }
}
