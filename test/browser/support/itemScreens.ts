import {expect} from '@playwright/test';
import {button} from './reading';

export const launchOn = item => ({target: {type: 'item', id: item.id}});

/** Presses a button in one of the app's sheets, and waits for the sheet to leave. */
export async function answer(phone, name) {
  const choice = phone.getByRole('dialog').getByRole('button', {name});
  await choice.click();
  await expect(choice).toBeHidden();
}

export async function startPosting(phone) {
  await button(phone, 'Post an item').first().click();
}

export async function addPhotos(phone, photos) {
  await phone.getByRole('button', {name: 'Choose from library'}).click();
  await phone.pickPhotos(photos);
}

export async function describeItem(phone, title, where = 'On the kerb') {
  await phone.getByLabel('Title').fill(title);
  for (const name of ['Homewares', 'Good', where]) {
    await phone.getByRole('radio', {name}).click();
  }
}
