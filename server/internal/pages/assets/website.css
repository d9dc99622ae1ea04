body {
  display: flex;
  flex-direction: column;
  max-width: 1040px;
  min-height: 100dvh;
  margin: auto;
}

header {
  display: flex;
  padding: 8px 16px;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding: 16px;
}

footer a {
  padding: 14px 12px;
  color: inherit;
}

.hero {
  width: 100%;
  aspect-ratio: 3 / 2;
  background: var(--card-border);
  object-fit: cover;
}

.panel {
  position: relative;
  margin-top: -24px;
  padding: 16px 16px 24px;
  border-radius: var(--radius-sheet);
  background: var(--surface);
}

.price {
  color: var(--primary);
  font-size: 1.5rem;
  font-weight: 700;
}

.description {
  font-size: 0.875rem;
  white-space: pre-line;
}

.store-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  text-align: center;
}

.store-buttons p {
  width: 100%;
}

.store-buttons a {
  flex: 1;
  white-space: nowrap;
}

.facts dt {
  font-weight: 600;
}

.facts dd {
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.facts dd + dt {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--card-border);
}

.facts dd::first-letter,
.offer .secondary::first-letter {
  text-transform: uppercase;
}

.offer {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px;
  color: inherit;
  text-decoration: none;
}

a.offer:hover {
  border-color: var(--primary);
}

.offer img {
  flex: none;
  width: 56px;
  height: 56px;
  border-radius: var(--radius-field);
  object-fit: cover;
}

.offer .price {
  font-size: 1.0625rem;
}

.offer-lines {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  min-width: 0;
}

.prose {
  width: 100%;
  max-width: 720px;
  margin: 0 auto;
  padding: 16px;
}

.prose h2 {
  margin-top: 12px;
}

.empty-state {
  align-items: center;
  max-width: 360px;
  margin: auto;
  padding: 16px;
  text-align: center;
}

.empty-state img {
  border-radius: var(--radius-full);
  object-fit: cover;
}

@media (min-width: 800px) {
  header {
    padding-block: 24px;
  }

  h1 {
    font-size: 2.25rem;
  }

  .detail {
    display: grid;
    grid-template-columns: 1fr 1fr;
    align-items: start;
    gap: 24px;
    padding: 0 16px;
  }

  .hero {
    position: sticky;
    top: 24px;
    aspect-ratio: 5 / 4;
    border-radius: var(--radius-sheet);
  }

  .panel {
    margin-top: 0;
    padding: 24px;
    border: 1px solid var(--card-border);
  }
}
