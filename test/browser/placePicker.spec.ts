import {distanceMetres} from '../../contract/geo';
import {addressCsv, loadPlaces} from '../support/addresses';
import {freshSpot, offset} from '../support/fixtures';
import {expect, test} from './support/fixtures';

/** Fills in all of Post item but the place. `post` resolves the item as stored. */
async function beginKerbPost({neighbourhood, openPhone}, at) {
  const user = await neighbourhood.signUp('Maya');
  const phone = await openPhone({user, at});
  const button = name => phone.getByRole('button', {name});
  await button('Post an item').last().click();
  await button('Choose from library').click();
  await phone.pickPhotos(1);
  await phone.getByRole('textbox', {name: 'Title'}).fill('Wicker basket');
  for (const name of ['Homewares', 'Good', 'On the kerb']) {
    await phone.getByRole('radio', {name}).click();
  }
  return {
    phone,
    button,
    search: phone.getByRole('searchbox', {name: 'Search for an address'}),
    address: phone.getByRole('textbox', {name: 'Address'}),
    async post() {
      await button('Post it free').click();
      await expect(button('Mark taken')).toBeVisible();
      return (await user.get('/me/items')).items[0];
    },
  };
}

test('a coarse fix asks the giver to check the pin, and a search moves it to the house', async ({
  neighbourhood,
  openPhone,
}) => {
  const here = freshSpot();
  const house = offset(here, 600);
  const street = {street: 'Oxbow Street', suburb: 'Ulmerby'};
  await loadPlaces(
    neighbourhood.server,
    addressCsv([
      {number: 3, ...street, ...here},
      {number: 88, ...street, ...house},
    ]),
  );
  const {phone, button, search, address, post} = await beginKerbPost(
    {neighbourhood, openPhone},
    {...here, accuracyM: 800},
  );

  await button('Post it free').click();
  await expect(phone.getByText('Choose a location.')).toBeVisible();
  await button('Check the pin. Your location may be out by 800 m.').click();
  await expect(address).toHaveValue('3 Oxbow Street, Ulmerby');
  await phone.expectAccessible();
  await search.fill('88 oxbwo st');
  await button('88 Oxbow Street').click();
  await button('Use this spot').click();
  await expect(
    button('88 Oxbow Street, Ulmerby. 600 m from you'),
  ).toBeVisible();

  await phone.getByRole('radio', {name: 'From my home'}).click();
  await expect(phone.getByText('Only this area of Ulmerby')).toBeVisible();
  await phone.getByRole('radio', {name: 'On the kerb'}).click();
  expect(await post()).toMatchObject({
    ...house,
    approx_address: '88 Oxbow Street, Ulmerby',
  });
});

test('with no address data, a stale fix is mended by GPS, the map and a typed address', async ({
  neighbourhood,
  openPhone,
}) => {
  const here = freshSpot();
  const {phone, button, search, address, post} = await beginKerbPost(
    {neighbourhood, openPhone},
    {...offset(here, 2000), ageMs: 600_000},
  );

  await button('Check the pin. Your location may be out of date.').click();
  await phone.moveTo(here);
  await button('Use my location').click();
  await search.fill('5 Dusty Track');
  await expect(phone.getByText('No match.')).toBeVisible();
  await button('Use what I typed').click();

  const map = phone.getByRole('group', {name: 'Map with the pin'});
  await phone.settle();
  const {width, height} = await map.boundingBox();
  const pinMoved = phone.waitForRequest(/places\/at/);
  await map.click({position: {x: width * 0.75, y: height / 2}});
  await pinMoved;
  await expect(address).toHaveValue('5 Dusty Track');
  await button('Use this spot').click();

  const item = await post();
  expect(item.approx_address).toBe('5 Dusty Track');
  expect(distanceMetres(item, offset(here, 0, 55))).toBeLessThan(10);
});
