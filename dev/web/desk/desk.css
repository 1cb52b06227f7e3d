@import '@fontsource-variable/inter';
@import './controls.css';
@import './handset.css' (min-width: 701px);

:root {
  --ground: light-dark(#f3efea, #171514);
  --card: light-dark(#fff, #252221);
  --well: light-dark(#ece7e1, #37322f);
  --line: light-dark(#f0ece7, #322e2c);
  --text: light-dark(#222, #f4f2f0);
  --muted: light-dark(#655f59, #aba7a3);
  --action: light-dark(#c63f17, #ff9166);
  --tint: light-dark(#fff1ea, #3a2118);
  color-scheme: light dark;
  font:
    14px/20px 'Inter Variable',
    sans-serif;
  color: var(--text);
  background: var(--ground);
  -webkit-font-smoothing: antialiased;
}

* {
  box-sizing: border-box;
  margin: 0;
}

.desk {
  display: flex;
  justify-content: center;
  height: 100dvh;
}

.panels {
  display: contents;
}

.panel {
  display: grid;
  flex: none;
  gap: 16px;
  align-content: safe center;
  width: 312px;
  padding: 24px 16px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.phone-panel {
  order: 1;
}

header {
  display: grid;
  gap: 10px;
  padding: 0 4px 8px;
  font-size: 15px;
  line-height: 22px;
}

h1 {
  display: flex;
  gap: 10px;
  align-items: center;
  font-size: 32px;
  font-weight: 800;
  letter-spacing: -1.2px;

  img {
    height: 42px;
  }
}

h2 {
  padding: 0 4px 6px;
  font-size: 13px;
  font-weight: 600;
  color: var(--muted);
}

p {
  color: var(--muted);
}

b,
strong {
  font-weight: 600;
  color: var(--text);
}

iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

/* Too narrow for a panel on each side. */
@media (max-width: 1100px) {
  .panels {
    display: block;
    flex: none;
    overflow-y: auto;
    scrollbar-width: thin;
  }
}

/* The app alone. */
@media (max-width: 700px) {
  .panels,
  .place + .place {
    display: none;
  }

  .handset {
    position: fixed;
    inset: 0;
  }
}
