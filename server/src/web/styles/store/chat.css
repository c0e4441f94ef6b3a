.chat {
  inset: auto 0 0;
  flex-direction: column;
  width: 100%;
  max-width: none;
  height: 92%;
  max-height: none;
  padding: 0;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  background: var(--page);
  color: inherit;
  animation: rise 0.26s ease-out;
}

.chat[open] {
  display: flex;
}

.chat::backdrop {
  background: var(--scrim);
}

.chat-head,
.chat-offline,
.composer {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-lg);
}

.chat-head {
  background: var(--slate);
}

.chat-offline {
  padding-block: var(--space-sm);
  background: var(--tone-fill);
  color: var(--tone-text);
  font-weight: 700;
}

.chat-start,
.chat-scroller {
  flex: 1;
  padding: var(--space-lg);
  overflow-y: auto;
  overscroll-behavior: contain;
}

.chat-start {
  background: var(--white);
}

/* Reversed, so that it starts and stays at the newest message. */
.chat-scroller {
  display: flex;
  flex-direction: column-reverse;
  outline-offset: -2px;
}

.bubble {
  position: relative;
  align-self: flex-start;
  max-width: 82%;
  padding: var(--space-sm) var(--space-md);
  border-radius: var(--radius-card);
  background: var(--white);
  box-shadow: var(--shadow-small);
}

.bubble:not(.buyer) {
  border-bottom-left-radius: 4px;
}

.bubble.buyer {
  align-self: flex-end;
  border-bottom-right-radius: 4px;
  background: var(--deep-pink);
  color: var(--white);
}

.bubble.assistant {
  background: var(--indigo-fill);
}

.bubble .label {
  --icon: 14px;
  display: flex;
  align-items: center;
  gap: var(--space-xs);
}

.bubble.buyer .label {
  margin-top: var(--space-sm);
  color: inherit;
}

.assistant .label {
  color: var(--indigo);
}

.bubble time {
  display: block;
  margin-top: 2px;
  font-size: var(--text-label);
  text-align: right;
  opacity: 0.9;
}

.chat-card {
  --thumb: var(--touch);
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  margin-block: 6px;
  padding: 6px;
  border: 1px solid var(--line);
  border-radius: var(--radius-card);
  background: var(--white);
  color: var(--ink);
  font-size: var(--text-support);
  line-height: 1.35;
}

.chat-card:hover {
  border-color: var(--deep-pink);
}

.chat-card b {
  display: block;
  color: var(--deep-pink);
}

.chat-card > .icon {
  --icon: 16px;
  margin-left: auto;
}

.composer {
  flex-wrap: wrap;
  border-top: 1px solid var(--line);
  background: var(--white);
}

.composer p {
  width: 100%;
}

.composer input {
  flex: 1;
  height: var(--touch);
  padding-inline: var(--space-lg);
  border: 1px solid var(--grey);
  border-radius: var(--radius-pill);
  background: var(--inset);
  font-size: 1rem;
  outline-offset: -1px;
}

.composer input:disabled {
  border-color: var(--disabled);
  color: var(--grey);
}

.composer .round {
  background: var(--deep-pink);
  color: var(--white);
}

.composer .round:disabled {
  background: var(--disabled);
}

@media (min-width: 37.5em) {
  .chat {
    inset: auto var(--space-lg) var(--space-lg) auto;
    width: 25rem;
    height: min(640px, 92%);
    border-radius: var(--radius-sheet);
  }
}
