@media (max-width: 18em) {
  .logo,
  .step .icon,
  .chat-card > :is(.thumb, .icon),
  .cart-row .thumb,
  .cart-bar .amount {
    display: none;
  }

  .top-link {
    font-size: var(--text-label);
    line-height: 1.2;
    text-align: right;
  }

  .stats {
    flex-direction: column;
    gap: var(--space-sm);
  }

  .stats > * + * {
    border: 0;
  }

  .products {
    --across: 1;
  }

  .step {
    display: block;
  }

  .bubble {
    max-width: 100%;
  }

  .action-bar .button {
    flex: auto;
    min-width: 0;
  }
}
