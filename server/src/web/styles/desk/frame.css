.wordmark .label {
  margin-top: 3px;
  color: var(--light-pink);
}

.reviewer {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  margin-left: auto;
}

.reviewer small {
  overflow: hidden;
  color: var(--muted);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.tabs {
  position: fixed;
  inset: auto 0 0;
  z-index: 2;
  display: flex;
  padding: 6px var(--space-xs) max(6px, env(safe-area-inset-bottom));
  border-radius: var(--radius-section) var(--radius-section) 0 0;
  background: var(--navy);
}

.tabs a {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 2px;
  min-height: 52px;
  border-radius: var(--radius-card);
  color: var(--muted);
  font-size: var(--text-label);
  font-weight: 700;
  white-space: nowrap;
}

.tabs a:is(:hover, :active) {
  color: var(--white);
}

.tabs a[aria-current] {
  background: var(--pink-glass);
  color: var(--light-pink);
}

main > .wrap {
  padding-bottom: 96px;
}

.hero {
  padding-block: var(--space-xs) var(--space-xl);
  border-radius: 0 0 var(--radius-hero) var(--radius-hero);
}

.hero h1 {
  font-size: var(--text-display);
}

.hero :is(.quiet, .label) {
  color: var(--muted);
}

.hero .quiet {
  margin-top: 2px;
}

.title-line {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs) var(--space-md);
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}

.figures > div {
  flex: 1 0 40%;
  min-width: max-content;
  padding: 10px var(--space-md);
  border-radius: var(--radius-control);
  background: var(--faint-glass);
}

.figures dd {
  font-size: var(--text-card-title);
  font-weight: 700;
}

.filters {
  display: flex;
  gap: var(--space-sm);
  margin: calc(var(--space-xs) * -1) calc(var(--gutter) * -1);
  padding: var(--space-xs) var(--gutter);
  overflow-x: auto;
  scrollbar-width: none;
}

.filters a {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-sm);
  min-height: var(--touch);
  padding-inline: var(--space-lg);
  border-radius: var(--radius-pill);
  background: var(--faint-glass);
  font-size: var(--text-support);
}

.filters a:is(:hover, :active) {
  background: var(--glass);
}

.filters a[aria-current] {
  background: var(--deep-pink);
}

.lookup {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: var(--space-md) var(--space-sm);
  max-width: 640px;
}

.lookup label {
  grid-column: 1 / -1;
}

.lookup input {
  width: 100%;
  padding-inline: var(--space-lg);
  border: 0;
  border-radius: var(--radius-control);
  background: var(--white);
  color: var(--ink);
  font-size: 1rem;
  appearance: none;
}

.gate {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-xl);
  padding: var(--gutter) var(--gutter) 10vh;
  background: radial-gradient(
      circle at 50% 0,
      var(--pink-glass),
      transparent 60%
    ),
    var(--night);
}

.gate .wordmark {
  --focus: var(--light-pink);
  color: var(--white);
}

.gate .card {
  width: 100%;
  max-width: 420px;
  border: 0;
  border-radius: var(--radius-sheet);
}

/* The row scrolls on a phone, so the chosen filter moves into view. */
@media (max-width: 37.49em) {
  .filters a:is(:first-child, [aria-current]) {
    order: -1;
  }
}

@media (min-width: 37.5em) {
  .figures > div {
    flex-basis: 0;
    padding: var(--space-md) var(--space-lg);
  }

  .figures dd {
    font-size: var(--text-header);
  }

  .filters {
    flex-wrap: wrap;
  }
}

@media (min-width: 52.5em) {
  .tabs {
    position: static;
    flex: none;
    gap: 2px;
    margin-left: var(--space-lg);
    padding: 0;
  }

  .tabs a {
    --icon: 18px;
    flex: none;
    flex-direction: row;
    gap: 6px;
    min-height: var(--touch);
    padding-inline: var(--space-md);
    border-radius: var(--radius-control);
    font-size: var(--text-body);
  }

  .hero {
    padding-block: var(--space-lg) var(--space-xxl);
  }

  main > .wrap {
    padding-top: var(--space-xxl);
  }

  .columns {
    gap: var(--space-md);
  }

  .columns.mirrored {
    grid-template-columns: 5fr 7fr;
  }
}
