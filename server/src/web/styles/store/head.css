.hero {
  margin-top: -1px;
  border-radius: 0 0 var(--radius-hero) var(--radius-hero);
}

.top-link {
  margin-left: auto;
  padding-block: var(--space-md);
  color: var(--light-pink);
  font-weight: 700;
}

.top-link:hover {
  text-decoration: underline;
}

.store-head {
  display: grid;
  align-items: center;
  gap: var(--space-lg);
  padding-block: var(--space-xs) var(--gutter);
}

.identity {
  display: flex;
  align-items: center;
  gap: var(--space-lg);
}

.identity p {
  margin-top: 2px;
  color: var(--muted);
  font-size: var(--text-support);
}

.identity .open {
  color: var(--green-on-dark);
}

.identity .closed {
  color: var(--yellow);
}

.logo {
  display: grid;
  flex: none;
  place-items: center;
  width: 60px;
  height: 60px;
  margin: 4px 0 4px 4px;
  overflow: hidden;
  border-radius: 50%;
  background: var(--deep-pink);
  box-shadow: 0 0 0 2px var(--navy), 0 0 0 4px var(--light-pink);
  font-size: 22px;
  font-weight: 700;
}

.logo img {
  width: inherit;
  height: inherit;
  background: var(--white);
  object-fit: cover;
}

.stats {
  display: flex;
  padding-block: 10px;
  border-radius: var(--radius-card);
  background: var(--faint-glass);
  color: var(--muted);
  font-size: var(--text-label);
  text-align: center;
}

.stats > * {
  flex: auto;
  padding-inline: 2px;
}

.stats > * + * {
  border-left: 1px solid var(--glass);
}

.stats b {
  display: grid;
  place-items: center;
  min-height: 24px;
  color: var(--white);
  font-size: var(--text-card-title);
}

.stats .icon {
  color: var(--green-on-dark);
}

.stats a:hover {
  color: var(--white);
}

.search {
  display: flex;
  border: 1px solid var(--grey);
  border-radius: var(--radius-pill);
  background: var(--white);
}

.search:focus-within {
  outline: 2px solid var(--focus);
  outline-offset: -1px;
}

.search input {
  flex: 1;
  padding: 0;
  border: 0;
  outline: 0;
  background: none;
  color: inherit;
  font-size: 1rem;
}

.search ::-webkit-search-cancel-button {
  display: none;
}

.search :is(a, button) {
  display: grid;
  place-items: center;
  width: 46px;
  height: var(--touch);
  border-radius: var(--radius-pill);
  color: var(--grey);
}

.about {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(17.5rem, 100%), 1fr));
  gap: var(--space-md);
  margin-top: var(--space-md);
}

@media (min-width: 22.5em) {
  .stats {
    font-size: var(--text-caption);
  }
}

@media (min-width: 52.5em) {
  .store-head {
    grid-template-columns: 1fr 25rem;
    padding-top: var(--space-lg);
  }

  .identity h1 {
    font-size: var(--text-figure);
  }

  .logo {
    width: 84px;
    height: 84px;
  }

  .stats {
    padding-block: var(--space-lg);
  }

  .search {
    width: calc(50% - var(--space-sm));
    margin-bottom: var(--space-sm);
  }

  .about {
    gap: var(--space-lg);
  }
}
