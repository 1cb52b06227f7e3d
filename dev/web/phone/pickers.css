.photo-grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 2px;

  button {
    position: relative;
    padding: 0;
    border: 0;
    cursor: pointer;
  }

  img {
    display: block;
    width: 100%;
    aspect-ratio: 1;
    object-fit: cover;
  }

  [aria-pressed='true'] img {
    filter: brightness(0.88);
  }

  span {
    position: absolute;
    right: 6px;
    bottom: 6px;
    width: 22px;
    border: 2px solid #fff;
    border-radius: 50%;
    font: 600 13px/22px 'Inter Variable';
    color: #fff;
    background: #0062cc;
  }
}

.photo-files {
  padding: 16px;
  font: 600 16px/20px 'Inter Variable';
  color: light-dark(#0062cc, #6cb2ff);
  background: light-dark(#fff, #2c2c2e);
}

.date-time-picker {
  padding: 7px 11px;
  border-radius: 8px;
  font: 16px/20px 'Inter Variable';
  white-space: nowrap;
  background: light-dark(#eeeeef, #38383b);
}

.photo-files,
.date-time-picker {
  position: relative;

  &:has(:focus-visible) {
    outline: 2px solid light-dark(#0062cc, #6cb2ff);
    outline-offset: -2px;
  }

  input {
    position: absolute;
    inset: -5px 0;
    width: 100%;
    height: calc(100% + 10px);
    padding: 0;
    border: 0;
    opacity: 0;
    cursor: pointer;
  }
}
