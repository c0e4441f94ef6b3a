.field > .label {
  display: block;
  margin-bottom: 6px;
}

.field .label span {
  font-weight: 400;
  letter-spacing: 0;
  text-transform: none;
}

.field > :is(input, select, textarea) {
  display: block;
  width: 100%;
  min-height: 50px;
  padding: var(--space-md);
  border: 1px solid var(--grey);
  border-radius: var(--radius-control);
  background: var(--inset);
  color: inherit;
  /* iPhones zoom the page for a field with smaller text. */
  font-size: 1rem;
  outline-offset: -1px;
  transition: border-color 0.18s, background-color 0.18s;
}

.field > textarea {
  line-height: 1.4;
  resize: vertical;
}

.field > :is(input, select, textarea):is(:hover, :focus) {
  background: var(--white);
}

.field > :is(input, select, textarea)[aria-invalid] {
  --focus: var(--red);
  border-color: var(--red);
}

.field > select:enabled {
  padding-right: 36px;
  background-image: conic-gradient(
    from -45deg at bottom,
    var(--ink) 90deg,
    transparent 0
  );
  background-position: right var(--space-lg) center;
  background-repeat: no-repeat;
  background-size: 10px 5px;
  text-overflow: ellipsis;
  appearance: none;
}

.field > input[type='file'] {
  padding: var(--space-sm);
  border-style: dashed;
  font-size: var(--text-support);
  cursor: pointer;
}

::file-selector-button {
  min-height: var(--touch);
  margin-right: var(--space-sm);
  padding-inline: var(--space-md);
  border: 0;
  border-radius: var(--radius-tag);
  background: var(--tint);
  color: var(--deep-pink);
  font: 700 var(--text-support) 'DM Sans', sans-serif;
}

::placeholder {
  color: var(--grey);
  opacity: 1;
}

.field-note {
  margin-top: 6px;
  font-size: var(--text-support);
}

.field-note:not(.error) {
  color: var(--grey);
}

.field-note.error {
  font-family: Inter, sans-serif;
}

.field-note:empty {
  display: none;
}
