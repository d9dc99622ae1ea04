.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 232px), 1fr));
  gap: 12px;
}

.tile {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: start;
  gap: 12px;
  color: inherit;
  line-height: 1.25;
  text-decoration: none;
}

/* The label is drawn above its count, so that a plural label also suits a count of one. */
.tile > :has(.figure) {
  display: flex;
  flex-direction: column-reverse;
  align-self: stretch;
  justify-content: space-between;
}

.tile:hover {
  border-color: var(--primary);
}

.tile > .icon {
  align-self: center;
  color: var(--secondary-text);
  font-size: 0.75rem;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 12px clamp(24px, 4vw, 48px);
}

.chart {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  margin-top: 12px;
  color: var(--secondary-text);
  font-size: 0.75rem;
  white-space: nowrap;
}

.chart > div {
  display: flex;
  flex-direction: column;
  align-items: center;
}

/* Flipped, so that a bar grows from the bottom without a computed offset. */
.chart svg {
  width: 64%;
  height: 180px;
  margin-bottom: 8px;
  scale: 1 -1;
  fill: var(--primary);
}

.chart strong {
  color: var(--text);
  font-size: 0.8125rem;
}

summary {
  padding-block: 12px;
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 600;
  cursor: pointer;
}

@media (width < 720px) {
  .chart strong {
    display: none;
  }

  .chart > :nth-child(odd) span {
    visibility: hidden;
  }
}
