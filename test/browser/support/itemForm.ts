import {button, pick} from './screens';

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
    await pick(phone, name);
  }
}
