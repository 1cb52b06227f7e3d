body {
  --inset-top: 0px;
  --inset-bottom: 0px;
}

body:has(.system-bars) {
  --inset-top: 54px;
  --inset-bottom: 34px;
}

/* The element that react-native-safe-area-context measures the insets with. */
body > [style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.status-bar {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;
  height: var(--inset-top);
  padding: 2px 8px 0;
  font-size: 16px;
  font-weight: 600;
}

.status-time::before {
  content: attr(data-time);
}

.island {
  width: 118px;
  height: 33px;
  border-radius: 17px;
  background: #000;
}

.status-icons {
  display: flex;
  gap: 5px;
  align-items: center;
}

.battery {
  width: 19px;
  height: 8px;
  padding: 1px;
  border: 1px solid color-mix(in srgb, currentColor 45%, transparent);
  border-radius: 4px;
  background: currentColor content-box;
}

.home-bar {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

/* A small iPhone, with a home button. */
@media (max-height: 700px) {
  body:has(.system-bars) {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .status-bar {
    display: flex;
    justify-content: space-between;
    font-size: 13px;
  }

  .island,
  .home-bar {
    display: none;
  }
}
