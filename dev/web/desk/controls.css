.card {
  overflow: hidden;
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 1px 2px #3c28140f;

  > * + * {
    box-shadow: inset 0 1px var(--line);
  }
}

.row {
  display: flex;
  gap: 6px;
  align-items: center;
  justify-content: space-between;
  min-height: 40px;
  padding: 5px 14px;
}

button,
select {
  border: 0;
  font: inherit;
  background: var(--card);
  cursor: pointer;
}

:focus-visible,
.segments label:has(:focus-visible) {
  outline: 2px solid var(--action);
  outline-offset: 1px;
}

select {
  height: 28px;
  font-weight: 500;
  text-align: right;
  color: var(--action);
}

.actions {
  flex-wrap: wrap;
  padding-block: 10px;

  p {
    width: 100%;
    padding-bottom: 4px;
    font-size: 13px;
  }

  [role='alert'] {
    order: 1;
    color: light-dark(#b3261e, #ff8f86);
  }

  button {
    flex: auto;
    padding: 6px 10px;
    border-radius: 16px;
    font-size: 13px;
    font-weight: 600;
    color: var(--action);
    background: var(--tint);

    &:hover:enabled {
      color: var(--card);
      background: var(--action);
    }

    &:disabled {
      opacity: 0.45;
      cursor: default;
    }
  }
}

.clock strong {
  display: block;
  font-size: 26px;
  font-weight: 700;
  line-height: 34px;
  letter-spacing: -0.6px;
}

[role='switch'] {
  width: 42px;
  height: 26px;
  border-radius: 13px;
  background: radial-gradient(circle, #fff 10.5px, transparent 11.5px) left /
    26px no-repeat light-dark(#cfc9c2, #57504b);
  appearance: none;
  cursor: pointer;
  transition: background 0.15s;

  &:checked {
    background-color: var(--action);
    background-position: right;
  }
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 10px;
  background: var(--well);

  .panel > & {
    background: light-dark(#e4ded6, #37322f);
  }

  label {
    position: relative;
    flex: auto;
    padding: 3px 10px;
    border-radius: 8px;
    font-size: 13px;
    font-weight: 500;
    text-align: center;

    &:has(:checked) {
      color: var(--action);
      background: var(--card);
      box-shadow: 0 1px 3px #0000001f;
    }
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    opacity: 0;
    cursor: pointer;
  }
}

.entry {
  display: block;
  width: 100%;
  padding: 10px 14px;
  font-size: 13px;
  line-height: 18px;
  text-align: left;
  text-decoration: none;
  overflow-wrap: anywhere;
  color: var(--muted);
  outline-offset: -3px;

  strong {
    display: block;
  }

  &:is(a, button):hover {
    background: var(--tint);
  }
}
