.dock {
  position: fixed;
  inset: auto var(--space-lg) var(--space-lg);
  z-index: 2;
  display: flex;
  gap: var(--space-sm);
  pointer-events: none;
}

.dock > div {
  flex: 0 1 23.75rem;
  margin-left: auto;
}

.cart-bar,
.chat-bubble {
  display: flex;
  align-items: center;
  min-height: 56px;
  border-radius: var(--radius-card);
  box-shadow: var(--shadow-large);
  pointer-events: auto;
}

.cart-bar {
  flex-wrap: wrap;
  align-content: center;
  gap: 0 var(--space-sm);
  padding-inline: var(--space-md);
}

.cart-bar .count {
  min-width: 28px;
  font-size: var(--text-support);
  line-height: 28px;
}

.cart-bar .amount {
  font-weight: 700;
}

.cart-bar b {
  margin-left: auto;
  color: var(--light-pink);
}

.chat-bubble {
  --icon: 24px;
  flex: none;
  justify-content: center;
  width: 56px;
  background: var(--deep-pink);
  color: var(--white);
}

@media (hover: hover) {
  .cart-bar:hover,
  .chat-bubble:hover {
    filter: brightness(1.15);
  }
}

@media (max-width: 22.49em) {
  .cart-bar {
    font-size: var(--text-caption);
  }
}
