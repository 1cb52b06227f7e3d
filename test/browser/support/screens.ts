/** Text on the screen in front. The screens behind it stay in the page, hidden. */
export function shown(phone, text) {
  return phone.getByText(text, {exact: true}).filter({visible: true});
}

export function control(phone, role, name) {
  return phone.getByRole(role, {name, exact: true});
}

export function button(phone, name) {
  return control(phone, 'button', name);
}

/** Taps these buttons one after another. */
export async function tap(phone, ...names) {
  for (const name of names) {
    await button(phone, name).click();
  }
}

/** Presses a button in one of the app's sheets, and waits for the sheet to leave. */
export async function answer(phone, name) {
  const choice = button(phone.getByRole('dialog'), name);
  await choice.click();
  await choice.waitFor({state: 'hidden'});
}

export function pick(phone, name) {
  return phone.getByRole('radio', {name}).click();
}

export function openTab(phone, name) {
  return phone.getByRole('tab', {name}).click();
}

/** A phone's `launch`, as from a notification about an item, an event or a thread. */
export function launchOn(type, {id}) {
  return {target: {type, id}};
}
