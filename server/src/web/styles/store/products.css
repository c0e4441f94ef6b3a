.products {
  display: grid;
  grid-template-columns: repeat(var(--across, 2), 1fr);
  gap: var(--space-md);
}

.product {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: var(--radius-card);
  background: var(--white);
  box-shadow: var(--shadow-card);
  transition: box-shadow 0.18s;
}

.product .name {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  margin: 10px 10px 2px;
  overflow: hidden;
  outline: 0;
  font-size: var(--text-support);
  line-height: 1.4;
}

/* The name's link covers the whole card. */
.product .name::after {
  content: '';
  position: absolute;
  inset: 0;
  border-radius: 15px;
}

.product .name:is(:focus-visible, :active)::after {
  border: 2px solid var(--focus);
}

.product > .spread {
  min-height: 52px;
  margin-top: auto;
  padding: 0 6px 6px 10px;
  gap: 0;
  line-height: 1.25;
  letter-spacing: -0.02em;
}

.product small {
  display: block;
  color: var(--grey);
  font-size: var(--text-label);
}

.product form {
  position: relative;
  margin-left: auto;
}

.product form:has(.stepper) {
  width: 100%;
}

.product .stepper {
  margin: 6px 4px 4px 0;
}

.add {
  display: grid;
  place-items: center;
  width: var(--touch);
  height: var(--touch);
  margin-left: auto;
  border: 4px solid transparent;
  border-radius: var(--radius-card);
  background: var(--deep-pink) padding-box;
  color: var(--white);
  outline-offset: -2px;
}

.add.choose {
  background-color: var(--tint);
  color: var(--deep-pink);
}

.picture {
  --icon: 40px;
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  aspect-ratio: 1 / 0.92;
  background: var(--wash);
  color: var(--light-pink);
}

.picture > :not(.icon) {
  position: absolute;
}

.picture img {
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.picture .tag {
  bottom: var(--space-sm);
  left: var(--space-sm);
  padding: 2px var(--space-sm);
  font-size: var(--text-label);
}

.sold-out {
  background: var(--line);
}

.sold-out > :is(img, .icon) {
  opacity: 0.3;
}

.sold-out .tag {
  inset: auto;
  padding: 6px var(--space-md);
  border-radius: var(--radius-pill);
  background: var(--white);
  color: var(--ink);
  font-size: var(--text-caption);
  box-shadow: var(--shadow-card);
}

.photo-count {
  --icon: 13px;
  top: var(--space-sm);
  right: var(--space-sm);
  display: flex;
  align-items: center;
  gap: 3px;
  padding: 2px 6px;
  border-radius: var(--radius-tag);
  background: var(--slate);
  color: var(--white);
  font-size: var(--text-label);
}

.paging {
  justify-content: center;
  margin-top: var(--space-sm);
}

@media (hover: hover) {
  .product:hover {
    box-shadow: var(--shadow-large);
  }

  .name:hover {
    color: var(--deep-pink);
  }

  :is(.add, .stepper :enabled):hover {
    filter: brightness(1.15);
  }
}

@media (max-width: 22.49em) {
  .product p {
    font-size: var(--text-caption);
  }
}

@media (min-width: 37.5em) {
  .products {
    --across: 3;
  }
}

@media (min-width: 52.5em) {
  .products {
    --across: 4;
    gap: var(--space-lg);
  }

  .product .name {
    font-size: var(--text-body);
  }

  .product p .amount {
    font-size: 1rem;
  }
}
