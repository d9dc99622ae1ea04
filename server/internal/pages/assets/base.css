* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font: 1rem/1.5 var(--font-sans);
  overflow-wrap: break-word;
}

h1 {
  font: 700 1.75rem/1.2 var(--font-serif);
}

h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}

strong {
  font-weight: 600;
}

a {
  color: var(--primary);
}

img {
  display: block;
  max-width: 100%;
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

.secondary {
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}

.inline-group {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.brand {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  color: inherit;
  font: 700 1.5rem/1 var(--font-serif);
  text-decoration: none;
}

.card {
  padding: 16px;
  border: 1px solid var(--card-border);
  border-radius: var(--radius-card);
  background: var(--surface);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 24px;
  border: 1px solid transparent;
  border-radius: var(--radius-full);
  background: var(--primary);
  color: var(--on-primary);
  font: 600 1rem/1.5 var(--font-sans);
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.outline {
  border-color: var(--control-border);
  background: var(--surface);
  color: var(--text);
}

.button:hover {
  opacity: 0.9;
}

.button:active {
  scale: 0.97;
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 4px 10px;
  border-radius: var(--radius-full);
  background: var(--muted-surface);
  color: var(--secondary-text);
  font-size: 0.75rem;
  font-weight: 600;
}

.notice {
  padding: 12px 16px;
  border-radius: var(--radius-card);
  background: var(--muted-surface);
  font-size: 0.875rem;
}

/* The tones of a badge, a notice or a button. */

.success {
  background: var(--success-fill);
  color: var(--success);
}

.warning {
  background: var(--warning-fill);
  color: var(--warning);
}

.danger {
  background: var(--danger-fill);
  color: var(--danger);
}

.discount {
  background: var(--discount);
  color: var(--on-discount);
}
