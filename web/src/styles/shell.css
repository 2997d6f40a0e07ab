.brand {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  color: var(--brand);
  font-weight: 700;
}

.card-page {
  display: grid;
  grid-template-columns: minmax(0, 27rem);
  place-content: center;
  min-height: 100dvh;
  padding: 1rem;
}

.shell {
  display: grid;
  grid-template: 'menu bar' 64px 'menu content' 1fr / 260px minmax(0, 1fr);
  min-height: 100dvh;
}

.shell > main {
  grid-area: content;
  max-width: 90rem;
  padding: 1.5rem;
}

.shell h1 {
  margin-bottom: 0.125rem;
  outline: none;
}

.side-menu {
  position: sticky;
  top: 0;
  grid-area: menu;
  height: 100dvh;
  overflow-y: auto;
  padding: 0 1rem;
  background: white;
}

.side-menu .brand {
  height: 64px;
  font-size: 0.9375rem;
}

.organization {
  margin: 1.25rem 1rem 0.5rem;
  color: var(--bs-secondary-color);
  font-size: 0.8125rem;
  font-weight: 700;
}

.side-links a {
  display: block;
  margin: 0.25rem 0;
  padding: 0.75rem 1rem;
  border-radius: 10px;
  color: inherit;
  text-decoration: none;
  white-space: nowrap;
}

.side-links a:hover {
  background: var(--page);
}

.side-links a.active {
  background: var(--brand);
  color: white;
  font-weight: 600;
}

.side-links .to-phone-app {
  margin-top: 1.5rem;
  color: var(--bs-secondary-color);
}

.top-bar {
  display: flex;
  grid-area: bar;
  align-items: center;
  gap: 0.75rem;
  padding: 0 1.5rem;
  background: white;
}

.top-bar select {
  max-width: 18rem;
  text-overflow: ellipsis;
}

@media (max-width: 899px) {
  .shell {
    grid-template: 'bar' 64px 'menu' auto 'content' 1fr / minmax(0, 1fr);
  }

  .shell > main,
  .top-bar {
    padding-inline: 0.75rem;
  }

  .side-menu {
    position: static;
    height: auto;
    padding: 0 0.75rem 0.5rem;
  }

  .side-menu .brand,
  .organization {
    display: none;
  }

  .side-links {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(6rem, 1fr));
    text-align: center;
  }

  .side-links a,
  .side-links .to-phone-app {
    margin: 0;
    padding-inline: 0;
  }
}

@media print {
  .shell {
    display: block;
  }

  .side-menu,
  .top-bar {
    display: none;
  }
}
