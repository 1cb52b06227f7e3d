/* Registered, so that they resolve to pixels before they are divided. */
@property --room-width {
  syntax: '<length>';
  inherits: false;
  initial-value: 0;
}

@property --room-height {
  syntax: '<length>';
  inherits: false;
  initial-value: 0;
}

.desk {
  --phones: 1;
  --screen-width: 390px;
  --screen-height: 844px;
  --screen-radius: 50px;
  --side: 8px;
  --chin: 8px;
  --width: calc(var(--screen-width) + 2 * var(--side));
  --height: calc(var(--screen-height) + 2 * var(--chin));

  &[data-phones='2'] {
    --phones: 2;
  }

  &[data-size='small'] {
    --screen-width: 375px;
    --screen-height: 667px;
    --screen-radius: 4px;
    --side: 14px;
    --chin: 64px;
  }
}

.stage {
  container-type: size;
  display: flex;
  flex: 0 1 calc(var(--phones) * (var(--width) + 40px) + 40px);
  align-items: center;
  justify-content: space-evenly;
}

.place {
  --room-width: calc(100cqw / var(--phones) - 24px);
  --room-height: calc(100cqh - 40px);
  /* tan(atan2(a, b)) is how CSS divides one length by another. */
  --scale: min(
    1,
    tan(atan2(var(--room-width), var(--width))),
    tan(atan2(var(--room-height), var(--height)))
  );
  position: relative;
  width: calc(var(--width) * var(--scale));
  height: calc(var(--height) * var(--scale));
}

.handset {
  position: absolute;
  width: var(--width);
  height: var(--height);
  padding: var(--chin) var(--side);
  border-radius: 58px;
  background: #1b1b1d;
  box-shadow:
    inset 0 0 0 1.5px #58585c,
    0 24px 60px -16px #3c281466;
  transform: scale(var(--scale));
  transform-origin: 0 0;

  iframe {
    border-radius: var(--screen-radius);
    background: light-dark(#fff, #121110) url('../logo.svg') center / 64px
      no-repeat;
  }

  /* The volume buttons and the side button. */
  &::before,
  &::after {
    content: '';
    position: absolute;
    width: 3px;
    border-radius: 2px;
    background: #3a3a3d;
  }

  &::before {
    top: 170px;
    left: -2px;
    height: 58px;
    box-shadow: 0 74px #3a3a3d;
  }

  &::after {
    top: 200px;
    right: -2px;
    height: 92px;
  }
}

/* Marks the phone that the controls act on. */
[data-phones='2'] [data-current='true']::after {
  content: '';
  position: absolute;
  bottom: -12px;
  left: calc(50% - 20px);
  width: 40px;
  height: 4px;
  border-radius: 2px;
  background: var(--action);
}
