.icon {
  display: inline-flex;
  flex: none;
  width: 1.3em;
  height: 1.3em;
  fill: currentcolor;
}

.icon svg {
  width: 100%;
}

.thumbnail,
.icon-tile {
  flex: none;
  width: 44px;
  height: 44px;
  border-radius: var(--radius-field);
  object-fit: cover;
}

.icon-tile {
  display: grid;
  place-items: center;
  font-size: 1rem;
}

.icon-tile:not(.warning, .danger) {
  background: var(--primary-tint);
  color: var(--primary);
}

.photo {
  width: 100%;
  aspect-ratio: 16 / 9;
  border-radius: var(--radius-card);
  object-fit: cover;
}

.media {
  display: flex;
  align-items: center;
  gap: 12px;
  overflow-wrap: anywhere;
}

.badge,
.reference {
  white-space: nowrap;
}

.notice {
  display: flex;
  gap: 8px;
  overflow-wrap: anywhere;
}

.notice > .icon {
  margin-top: 1px;
}

.notice.success,
.button.danger {
  border: 1px solid currentcolor;
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid var(--control-border);
  border-radius: var(--radius-full);
  background: var(--surface);
  color: var(--text);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}

.chip:hover {
  background: var(--primary-tint);
}

.chip[aria-current] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.pagination {
  justify-content: end;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 48px 24px;
  text-align: center;
}

.empty-state p {
  color: var(--secondary-text);
  overflow-wrap: anywhere;
}

.figure {
  display: block;
  font-size: 1.5rem;
  font-weight: 700;
  line-height: 1.25;
}

.identifier {
  color: var(--secondary-text);
  font-size: 0.75rem;
  overflow-wrap: anywhere;
  user-select: all;
}

blockquote,
.summary {
  padding: 12px 16px;
  border-radius: var(--radius-card);
  background: var(--muted-surface);
}

blockquote {
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.message blockquote {
  margin-top: 4px;
}

.rows {
  padding: 0;
  list-style: none;
}

.facts > div,
.rows > li {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding-block: 10px;
  font-size: 0.875rem;
}

.rows > li {
  align-items: center;
  overflow-wrap: anywhere;
}

:is(.facts, .rows) > :first-child {
  padding-top: 0;
}

:is(.facts, .rows) > :last-child {
  padding-bottom: 0;
}

:is(.facts, .rows) > * + * {
  border-top: 1px solid var(--card-border);
}

.facts dt {
  flex: none;
  max-width: 65%;
  color: var(--secondary-text);
}

.facts dd {
  text-align: end;
  overflow-wrap: anywhere;
}

/* On a narrow screen a value that does not fit beside its label wraps below it. */
@media (width < 480px) {
  .facts > div {
    flex-wrap: wrap;
    row-gap: 0;
  }

  .facts dd {
    text-align: start;
  }
}

.facts dd:not(.identifier) {
  font-weight: 600;
}

.facts .total :is(dt, dd) {
  color: var(--text);
  font-size: 1rem;
  font-weight: 700;
}
