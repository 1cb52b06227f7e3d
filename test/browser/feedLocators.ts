export const button = (phone, name) =>
  phone.getByRole('button', {name, exact: typeof name === 'string'});

/** Screens beneath the one in front keep their text. */
export const shown = (phone, text) =>
  phone.getByText(text).filter({visible: true});

export const openTab = (phone, name) => phone.getByRole('tab', {name}).click();
