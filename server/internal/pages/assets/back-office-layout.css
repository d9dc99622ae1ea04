main {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
  width: 100%;
  max-width: 1120px;
  margin-inline: auto;
  padding: 24px 16px 48px;
}

.masthead,
.sidebar,
.menu {
  background: var(--panel);
  color: var(--on-panel);
}

.masthead :focus-visible,
.sidebar :focus-visible {
  outline-color: var(--on-panel);
}

.masthead {
  padding: 56px 16px 96px;
  border-radius: 0 0 var(--radius-sheet) var(--radius-sheet);
  text-align: center;
}

.masthead + main {
  max-width: 440px;
  margin-top: -64px;
  padding: 0 16px 48px;
}

.sidebar {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 8px 16px;
}

.skip-link {
  position: absolute;
  z-index: 1;
}

.skip-link:not(:focus) {
  translate: 0 -200px;
}

.menu {
  inset: 64px 0 auto;
  width: auto;
  max-height: calc(100dvh - 64px);
  padding: 8px 16px 16px;
  border: 0;
  border-radius: 0 0 var(--radius-sheet) var(--radius-sheet);
}

.menu form {
  display: grid;
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid rgb(255 255 255 / 16%);
}

.menu form p {
  padding-inline: 16px;
  font-size: 0.8125rem;
  opacity: 0.8;
  overflow-wrap: anywhere;
}

.menu-item {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding: 0 16px;
  border: 0;
  border-radius: var(--radius-full);
  background: none;
  color: inherit;
  font: 600 0.9375rem/1.2 var(--font-sans);
  text-decoration: none;
  cursor: pointer;
}

.menu-item:hover {
  background: rgb(255 255 255 / 10%);
}

.menu-item[aria-current] {
  background: var(--on-panel);
  color: var(--panel);
}

/* From this width the popover's content is always shown, as a sidebar. */
@media (width >= 960px) {
  body:has(.sidebar) {
    display: grid;
    grid-template-columns: 248px minmax(0, 1fr);
  }

  main {
    padding: 32px 32px 64px;
  }

  .sidebar {
    position: sticky;
    top: 0;
    flex-direction: column;
    height: 100dvh;
    padding: 24px 16px 16px;
    overflow-y: auto;
  }

  .sidebar .brand {
    padding-inline: 8px;
  }

  .menu-button {
    display: none;
  }

  .menu {
    position: static;
    display: flex;
    flex: 1;
    flex-direction: column;
    justify-content: space-between;
    max-height: none;
    padding: 0;
    overflow: visible;
  }
}

hgroup {
  display: grid;
  gap: 4px;
  overflow-wrap: anywhere;
}

.page-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}

.page-heading .thumbnail {
  width: 72px;
  height: 72px;
  border-radius: var(--radius-card);
}

@media (width < 480px) {
  .page-heading > *,
  .page-heading .button,
  .form .button {
    flex-grow: 1;
  }
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 360px), 1fr));
  align-items: start;
  gap: 12px;
}

.back-link {
  display: inline-flex;
  align-self: start;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  margin-block: -12px;
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}
