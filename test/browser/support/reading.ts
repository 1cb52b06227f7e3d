/** Text on the screen in front. The screens behind it stay in the page, hidden. */
export function shown(phone, text) {
  return phone.getByText(text, {exact: true}).filter({visible: true});
}

export function button(phone, name) {
  return phone.getByRole('button', {name, exact: true});
}

/** Taps these buttons one after another. */
export async function tap(phone, ...names) {
  for (const name of names) {
    await button(phone, name).click();
  }
}
