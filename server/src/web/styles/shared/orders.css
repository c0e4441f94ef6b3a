.lines li {
  display: flex;
  align-items: start;
  gap: var(--space-md);
}

.lines li > div {
  flex: 1;
}

.total {
  padding-top: var(--space-md);
  border-top: 1.5px solid var(--line);
  font-size: var(--text-card-title);
  font-weight: 700;
}

.total b {
  color: var(--deep-pink);
  font-size: var(--text-header);
}

.timeline li {
  --mark: var(--pink);
  position: relative;
  padding-left: 32px;
  color: var(--grey);
}

.timeline li:not(:last-child) {
  min-height: 48px;
  padding-bottom: var(--space-lg);
}

.timeline li:not(:last-child)::before {
  content: '';
  position: absolute;
  inset: 20px auto 0 9px;
  width: 2px;
  background: var(--line);
}

.timeline time {
  display: block;
}

.marker {
  --icon: 12px;
  position: absolute;
  left: 0;
  display: grid;
  place-items: center;
  width: 20px;
  height: 20px;
  border: 2px solid var(--disabled);
  border-radius: 50%;
  color: var(--white);
}

.marker .icon {
  stroke-width: 3;
}

.timeline .done {
  color: var(--ink);
}

.timeline .disputed {
  --mark: var(--red);
}

.timeline :is(.cancelled, .expired, .refunded) {
  --mark: var(--grey);
}

.timeline .done:not([aria-current])::before,
.done .marker {
  border-color: var(--mark);
  background: var(--mark);
}

[aria-current] .marker {
  box-shadow: 0 0 0 4px var(--tint);
}

.sides {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(13.75rem, 100%), 1fr));
  gap: var(--space-md);
}

.side {
  padding: var(--space-md);
  border-radius: var(--radius-control);
  background: var(--inset);
}

.evidence {
  --thumb: 64px;
  display: flex;
  flex-wrap: wrap;
  gap: 0 var(--space-sm);
}

.evidence .thumb {
  margin-top: var(--space-sm);
}
