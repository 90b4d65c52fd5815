.shell {
  display: grid;
  grid-template:
    'sidebar main' minmax(0, 1fr)
    'disclaimer main' auto / 216px minmax(0, 1fr);
  height: 100dvh;
}

.sidebar {
  display: flex;
  flex-direction: column;
  grid-area: sidebar;
  border-right: var(--card-border);
  background: var(--color-surface);
}

.loadingPage {
  padding: 20px 24px;
}

.main {
  display: flex;
  flex-direction: column;
  grid-area: main;
  min-height: 0;
}

.disclaimer {
  grid-area: disclaimer;
  padding: 4px 12px 14px 22px;
  border-right: var(--card-border);
  background: var(--color-surface);
  color: var(--color-text-secondary);
  font-size: 0.75rem;
}

.skipLink {
  position: fixed;
  z-index: 50;
  top: 8px;
  left: 8px;
  padding: 10px 14px;
  border-radius: var(--radius-control);
  background: var(--color-surface-raised);
}

.skipLink:not(:focus) {
  translate: 0 -200%;
}

.brand {
  min-height: 70px;
  padding: 18px 12px 14px 20px;
}

.navigation {
  position: relative;
  flex: 1;
  padding: 4px 12px;
  overflow-y: auto;
  scrollbar-color: var(--color-divider) transparent;
  scrollbar-width: thin;
}

.link,
.account {
  position: relative;
  display: flex;
  align-items: center;
  gap: 11px;
  min-height: 38px;
  padding: 0 10px;
  border-radius: var(--radius-control);
  color: var(--color-text-primary);
  font-weight: 600;
  outline-offset: -2px;
  text-align: start;
  text-decoration: none;
}

.link:hover,
.account:hover {
  background: var(--color-surface-raised);
}

.link[aria-current='page'] {
  border: var(--card-border);
  background: var(--color-surface-selected);
  color: var(--color-text-accent);
}

.label {
  flex: 1;
}

.count {
  min-width: 22px;
  padding: 1px 7px;
  border-radius: 999px;
  background: var(--color-surface-raised);
  font-size: 0.75rem;
  font-weight: 700;
  text-align: center;
}

.urgent {
  background: var(--color-danger);
  color: var(--color-text-on-danger);
}

.sectionTitle {
  padding: 14px 10px 4px;
  color: var(--color-text-secondary);
  font-size: 0.75rem;
}

.account {
  flex: none;
  margin: 4px 12px;
  padding: 5px 8px;
}

.userName {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.accountPanel {
  padding: 8px;
}

@media (max-width: 1099px) {
  .shell {
    grid-template:
      'sidebar main' minmax(0, 1fr)
      'sidebar disclaimer' auto / 64px minmax(0, 1fr);
  }

  .disclaimer {
    padding: 0 16px 8px;
    border: 0;
    background: none;
  }

  .brand {
    justify-content: center;
    padding-inline: 0;
  }

  .label {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
  }

  .link {
    min-height: 40px;
  }

  .count {
    position: absolute;
    top: -4px;
    right: -8px;
    min-width: 18px;
    padding: 0 4px;
    font-size: 0.6875rem;
  }

  .sectionTitle {
    margin: 8px 4px;
    padding: 0;
    border-top: 1px solid var(--color-divider);
  }

  .accountChevron {
    display: none;
  }
}
