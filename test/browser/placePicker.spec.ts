import {distanceMetres} from '../../contract/geo';
import {addressCsv, loadPlaces} from '../support/addresses';
import {freshSpot, offset} from '../support/fixtures';
import {expect, test} from './support/fixtures';
import {addPhotos, describeItem, startPosting} from './support/itemForm';
import {button, pick, tap} from './support/screens';

/** Fills in all of Post item but the place. `post` resolves the item as stored. */
async function beginKerbPost({neighbourhood, openPhone}, at) {
  const user = await neighbourhood.signUp('Maya');
  const phone = await openPhone({user, at});
  await startPosting(phone);
  await addPhotos(phone, 1);
  await describeItem(phone, 'Wicker basket');
  return {
    phone,
    search: phone.getByRole('searchbox', {name: 'Search for an address'}),
    address: phone.getByRole('textbox', {name: 'Address'}),
    async post() {
      await tap(phone, 'Post it free');
      await expect(button(phone, 'Mark taken')).toBeVisible();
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
  const {phone, search, address, post} = await beginKerbPost(
    {neighbourhood, openPhone},
    {...here, accuracyM: 800},
  );

  await tap(phone, 'Post it free');
  await expect(phone.getByText('Choose a location.')).toBeVisible();
  await tap(phone, /Check the pin. Your location may be out by 800 m./);
  await expect(address).toHaveValue('3 Oxbow Street, Ulmerby');
  await phone.expectAccessible();
  await search.fill('88 oxbwo st');
  await tap(phone, /88 Oxbow Street/);
  await tap(phone, 'Use this spot');
  await expect(
    button(phone, /88 Oxbow Street, Ulmerby. 600 m from you/),
  ).toBeVisible();

  await pick(phone, 'From my home');
  await expect(phone.getByText('Only this area of Ulmerby')).toBeVisible();
  await pick(phone, 'On the kerb');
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
  const {phone, search, address, post} = await beginKerbPost(
    {neighbourhood, openPhone},
    {...offset(here, 2000), ageMs: 600_000},
  );

  await tap(phone, /Check the pin. Your location may be out of date./);
  await phone.moveTo(here);
  await tap(phone, 'Use my location');
  await search.fill('5 Dusty Track');
  await expect(phone.getByText('No match.')).toBeVisible();
  await tap(phone, /Use what I typed/);

  const map = phone.getByRole('group', {name: 'Map with the pin'});
  await phone.settle();
  const {width, height} = await map.boundingBox();
  const pinMoved = phone.waitForRequest(/places\/at/);
  await map.click({position: {x: width * 0.75, y: height / 2}});
  await pinMoved;
  await expect(address).toHaveValue('5 Dusty Track');
  await tap(phone, 'Use this spot');

  const item = await post();
  expect(item.approx_address).toBe('5 Dusty Track');
  expect(distanceMetres(item, offset(here, 0, 55))).toBeLessThan(10);
});
