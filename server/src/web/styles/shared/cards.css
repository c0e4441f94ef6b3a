.card,
.section {
  border: 1px solid var(--line);
  border-radius: var(--radius-card);
  background: var(--white);
  box-shadow: var(--shadow-card);
}

.card,
.section > div {
  padding: var(--space-lg);
}

.section {
  overflow: hidden;
  border-radius: var(--radius-section);
}

.section > h2 {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-lg);
  border-bottom: 1px solid var(--line);
  background: var(--inset);
  color: var(--deep-pink);
  font-size: var(--text-body);
}

.section > h2::before {
  content: '';
  flex: none;
  width: 4px;
  height: 16px;
  border-radius: 2px;
  background: var(--pink);
}

.facts > div {
  display: flex;
  justify-content: space-between;
  gap: var(--space-lg);
  font-size: var(--text-support);
}

.facts > * + *,
.lines > * + * {
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid var(--line);
}

.facts dt {
  flex: none;
  max-width: 50%;
  color: var(--grey);
}

.facts dd {
  font-weight: 700;
  text-align: right;
  white-space: pre-line;
}

.notice,
.pill,
.tag,
.disc {
  background: var(--tone-fill);
  color: var(--tone-text);
}

.notice {
  display: flex;
  gap: 10px;
  padding: var(--space-md);
  border-radius: var(--radius-control);
  font-size: var(--text-support);
}

.notice > .icon,
.disc {
  color: var(--tone-icon);
}

.notice:not(.tone-alarm) p {
  color: var(--ink);
}

.notice > div > :is(.button, .buttons) {
  margin-top: var(--space-sm);
}

.notice .more {
  display: inline-flex;
  align-items: center;
  min-height: var(--touch);
  margin-bottom: calc(var(--space-md) * -1);
  font-weight: 700;
  text-decoration: underline;
  text-underline-offset: 3px;
}

.pill,
.tag {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  padding: var(--space-xs) 10px;
  border-radius: var(--radius-tag);
  font-size: var(--text-caption);
  font-weight: 700;
}

.pill {
  border-radius: var(--radius-pill);
}

.pill::before {
  content: '';
  flex: none;
  width: 6px;
  height: 6px;
  border-radius: 50%;
  background: var(--tone-icon);
}

.headline {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-sm);
  padding-block: 48px;
  text-align: center;
  text-wrap: balance;
}

:is(.card, form) > .headline {
  padding-block: var(--space-sm);
}

.headline h2 {
  font-size: var(--text-header);
}

.headline > p {
  max-width: 44ch;
  color: var(--grey);
}

.headline .button {
  min-width: 180px;
  margin-top: var(--space-md);
}

.headline .button + .button {
  margin-top: 0;
}

.disc {
  --icon: 34px;
  display: grid;
  place-items: center;
  width: 76px;
  height: 76px;
  margin-bottom: var(--space-xs);
  border-radius: 50%;
  animation: rise 0.38s ease-out;
}

.thumb {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--thumb, 52px);
  height: var(--thumb, 52px);
  overflow: hidden;
  border-radius: var(--radius-control);
  background: var(--wash);
  color: var(--pink);
}

.thumb img {
  width: inherit;
  height: inherit;
  object-fit: cover;
}

@media (min-width: 37.5em) {
  .card.stack {
    padding: var(--space-xl);
  }
}
