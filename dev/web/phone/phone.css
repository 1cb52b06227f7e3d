@import '../fonts.css';
@import './systemBars.css';
@import './pickers.css';

:root {
  color-scheme: light dark;
  font-family: 'Inter Variable', sans-serif;
  color: light-dark(#111114, #fff);
  background: light-dark(#fff, #121110);
  -webkit-font-smoothing: antialiased;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
}

/* An iPhone shows no scroll bars, and a caret in place of a focus ring. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* Above the app's own modals. */
.system {
  position: fixed;
  inset: 0;
  z-index: 100000;
  pointer-events: none;

  > :not(.system-bars) {
    pointer-events: auto;
  }
}

.banner {
  position: absolute;
  top: calc(var(--inset-top) + 6px);
  left: 8px;
  display: flex;
  gap: 12px;
  align-items: center;
  width: calc(100% - 16px);
  padding: 13px 16px;
  border: 0;
  border-radius: 24px;
  font: 14px/19px 'Inter Variable';
  text-align: left;
  color: inherit;
  background: light-dark(#f6f5f4f5, #333336f5);
  box-shadow: 0 8px 32px #00000038;
  cursor: pointer;

  img {
    flex: none;
    width: 26px;
    height: 26px;
    padding: 6px;
    border-radius: 9px;
    background: #fff;
  }

  strong {
    font-weight: 600;
  }
}

.banner-body {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

@media (prefers-reduced-motion: no-preference) {
  .banner {
    --from: -160%;
  }

  .banner,
  .system [role='dialog'] {
    animation: slide-in 0.35s cubic-bezier(0.2, 0.9, 0.3, 1);
  }
}

@keyframes slide-in {
  from {
    translate: 0 var(--from, 100%);
  }
}
