.form {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 640px;
  padding: clamp(16px, 4vw, 24px);
}

.field {
  display: grid;
  gap: 4px;
}

.field label {
  font-size: 0.875rem;
  font-weight: 600;
}

input,
select,
textarea {
  width: 100%;
  min-height: 48px;
  padding: 11px 12px;
  border: 1px solid var(--control-border);
  border-radius: var(--radius-field);
  background: var(--surface);
  color: var(--text);
  font: inherit;
}

textarea {
  resize: vertical;
}

::placeholder {
  color: var(--secondary-text);
}

:is(input, select, textarea):focus-visible {
  outline-width: 2px;
  outline-offset: -1px;
}

[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field-error {
  display: flex;
  align-items: center;
  gap: 4px;
  color: var(--danger);
  font-size: 0.875rem;
}

.search {
  display: flex;
  flex: 0 1 520px;
  gap: 8px;
}

.search input {
  min-width: 0;
  padding-inline: 20px;
  text-overflow: ellipsis;
  border-radius: var(--radius-full);
}

.search .button {
  flex: none;
  width: 48px;
  padding: 0;
}

.button.destructive {
  background: var(--danger);
  color: var(--surface);
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  font-size: 0.875rem;
}

.checkbox input {
  flex: none;
  width: 24px;
  min-height: 24px;
  accent-color: var(--primary);
}
