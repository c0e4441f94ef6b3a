.slides,
.no-photo {
  border-radius: var(--radius-section);
}

.slides {
  display: flex;
  overflow-x: auto;
  scroll-behavior: smooth;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}

.slides .picture {
  width: 100%;
  aspect-ratio: 1;
  max-height: 520px;
  background: var(--line);
  scroll-snap-align: center;
}

.slides img {
  object-fit: contain;
}

.picture.no-photo {
  --icon: 56px;
  aspect-ratio: 2;
  background: var(--tint);
}

.slide-links {
  --thumb: var(--touch);
  display: flex;
  gap: var(--space-xs);
  margin-top: var(--space-sm);
}

.slide-links a:hover {
  opacity: 0.8;
}

.item-facts {
  gap: var(--space-sm);
}

.price {
  color: var(--deep-pink);
  font-size: var(--text-total);
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.2;
}

.tags {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}

.description {
  color: var(--grey);
  line-height: 1.6;
}

@media (min-width: 52.5em) {
  .columns.item {
    grid-template-columns: 1fr 1fr;
  }

  .gallery {
    position: sticky;
    top: var(--space-lg);
  }

  .picture.no-photo {
    aspect-ratio: 1;
  }

  .slide-links {
    --thumb: 72px;
    gap: var(--space-sm);
  }

  .price {
    font-size: var(--text-display);
  }
}
