table {
  width: 100%;
  overflow: hidden;
  border: 1px solid var(--card-border);
  border-radius: var(--radius-card);
  border-spacing: 0;
  background: var(--surface);
  font-size: 0.875rem;
}

th,
td {
  padding: 10px 16px;
  text-align: start;
}

th {
  color: var(--secondary-text);
  font-size: 0.8125rem;
  font-weight: 600;
}

td {
  border-top: 1px solid var(--card-border);
}

td.prose {
  max-width: 320px;
  overflow-wrap: anywhere;
}

.amount {
  font-weight: 600;
  text-align: end;
  white-space: nowrap;
}

/* The link covers its row, so that the row is one target and one tab stop. */
tr {
  position: relative;
}

.row-link {
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}

.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}

tr:has(.row-link):is(:hover, :focus-within) {
  background: var(--primary-tint);
}

.excerpt {
  display: -webkit-box;
  max-width: 320px;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 1;
}

.row-actions {
  display: flex;
  justify-content: end;
  gap: 8px;
}

td .button {
  position: relative;
  padding-inline: 16px;
  font-size: 0.875rem;
  white-space: nowrap;
}

/* On a narrow screen a row wraps: its first cell on one line, the others below it. */
@media (width < 720px) {
  thead {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
  }

  tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px 12px;
    padding: 12px 16px;
  }

  tr + tr {
    border-top: 1px solid var(--card-border);
  }

  td {
    padding: 0;
    border: 0;
    overflow-wrap: anywhere;
  }

  td:first-child {
    flex-basis: 100%;
  }

  td:empty {
    display: none;
  }

  td[data-label]::before {
    color: var(--secondary-text);
    font-weight: 400;
    content: attr(data-label) '\a0: ';
  }
}
