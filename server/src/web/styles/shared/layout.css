.wrap {
  width: 100%;
  max-width: var(--page-width, 70rem);
  margin-inline: auto;
  padding-inline: var(--gutter);
}

.medium {
  --page-width: 61.25rem;
}

.narrow {
  --page-width: 37.5rem;
}

main.wrap,
main > .wrap {
  padding-block: var(--gutter);
}

.stack,
.columns {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
}

.columns,
.columns > .stack:last-child {
  flex-grow: 1;
}

.spread {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 var(--space-sm);
}

.top-bar .wrap {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: 66px;
}

.top-title {
  flex: 1;
  line-height: 1.35;
}

.top-title > * {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.top-title b {
  font-size: 1rem;
}

.top-title small {
  color: var(--muted);
}

.wordmark {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: var(--space-sm);
  min-height: var(--touch);
  font-size: var(--text-header);
  font-weight: 700;
}

.wordmark .icon {
  --icon: 30px;
  padding: 5px;
  border-radius: var(--radius-tag);
  background: var(--deep-pink);
  color: var(--white);
}

.foot {
  display: flex;
  justify-content: center;
  gap: var(--space-xxl);
  padding-bottom: 84px;
  color: var(--grey);
}

.foot a {
  padding-block: var(--space-md);
  text-decoration: underline;
  text-underline-offset: 3px;
}

.toast {
  position: fixed;
  inset: var(--space-lg) 5% auto;
  z-index: 9;
  max-width: 480px;
  margin: auto;
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-control);
  background: var(--slate);
  color: var(--white);
  box-shadow: var(--shadow-large);
  animation: rise 0.26s;
}

@media (min-width: 37.5em) {
  body {
    --gutter: var(--space-xxl);
  }
}

@media (min-width: 52.5em) {
  body {
    --gutter: var(--space-section);
  }

  .columns {
    display: grid;
    grid-template-columns: 7fr 5fr;
    align-items: start;
    gap: var(--space-xxl);
  }
}
