.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex: 0 0 236px;
  flex-direction: column;
  gap: var(--spacing-xl);
  height: 100dvh;
  padding: var(--spacing-xl) var(--spacing-lg) var(--spacing-md);
  overflow-y: auto;
  background: color-mix(in srgb, var(--color-card) 70%, transparent);
  border-right: 1px solid var(--color-border);
}
.navigation,
.group {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-xxs);
}
.navigation {
  flex: 1;
  gap: var(--spacing-lg);
}
.link {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
  min-height: 44px;
  padding-inline: var(--spacing-md);
  border-radius: var(--radius-button);
  color: var(--color-textSoft);
  font-weight: 600;
  white-space: nowrap;
  outline-offset: -2px;
}
.link:hover {
  color: var(--color-text);
}
.link[aria-current='page'] {
  background: color-mix(in srgb, var(--color-text) 9%, transparent);
  color: var(--color-accent);
}
.account {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  padding-left: var(--spacing-md);
}
.connection {
  flex-basis: 100%;
  padding-block: var(--spacing-sm);
}
.name {
  flex: 1 1 80px;
}

@media (width < 860px) {
  .sidebar {
    position: static;
    flex: none;
    flex-flow: row wrap;
    align-items: center;
    justify-content: space-between;
    gap: var(--spacing-xs);
    height: auto;
    padding: var(--spacing-sm) var(--spacing-lg);
    border-right: 0;
    border-bottom: 1px solid var(--color-border);
  }
  .navigation {
    flex-basis: 100%;
    order: 1;
    overflow-x: auto;
    scrollbar-width: thin;
  }
  .navigation,
  .group {
    flex-direction: row;
    gap: 0;
  }
  .connection {
    flex-basis: auto;
  }
  .name {
    display: none;
  }
}
