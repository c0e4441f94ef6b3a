.welcome {
  position: relative;
  display: grid;
  justify-items: start;
  gap: var(--space-lg);
  padding-block: 7vw 9vw;
}

.welcome h1 {
  max-width: 15ch;
  font-size: clamp(2rem, 5.5vw, 3.75rem);
  line-height: 1.08;
  letter-spacing: -0.03em;
}

.welcome em {
  color: var(--light-pink);
  font-style: normal;
}

.welcome p {
  max-width: 38ch;
  color: var(--muted);
  font-size: clamp(1rem, 2vw, var(--text-header));
}

.emblem {
  --icon: 96px;
  position: absolute;
  inset: 0 max(64px, 30% - 200px) 0 auto;
  display: none;
  place-items: center;
  width: 200px;
  height: 200px;
  margin-block: auto;
  border-radius: 50%;
  background: var(--backdrop);
  box-shadow: 0 0 0 32px var(--pink-glass), 0 0 0 64px var(--faint-glass);
}

.step {
  display: grid;
  grid-template-columns: auto 1fr;
  align-content: start;
  gap: 0 var(--space-md);
}

.step .icon {
  --icon: 42px;
  grid-row: span 2;
  padding: 10px;
  border-radius: var(--radius-control);
  background: var(--tint);
  color: var(--deep-pink);
}

@media (min-width: 52.5em) {
  .welcome {
    padding-block: 72px 96px;
  }

  .emblem {
    display: grid;
  }
}
