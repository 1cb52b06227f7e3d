import {addressCsv, loadPlaces} from '../support/addresses';
import {freshSpot, offset} from '../support/fixtures';
import {expect, test} from './support/fixtures';
import {answer, button, openTab, tap} from './support/screens';

test('with location denied, a suburb and then a home stand in, until it is allowed', async ({
  neighbourhood,
  openPhone,
}) => {
  const [tarn, home, here] = [freshSpot(), freshSpot(), freshSpot()];
  await loadPlaces(
    neighbourhood.server,
    addressCsv([
      {number: 1, street: 'Fell Rd', suburb: 'Tarnside', ...tarn},
      {number: 18, street: 'Zinnia St', suburb: 'Yarrowby', ...home},
    ]),
  );
  const maya = await neighbourhood.signUp('Maya');
  const tom = await neighbourhood.signUp('Tom');
  await tom.postItem({title: 'Lamp in Tarnside', ...offset(tarn, -100)});
  await tom.postItem({title: 'Rug near home', ...offset(home, -100)});
  await tom.postItem({title: 'Fern right here', ...offset(here, -100)});
  const phone = await openPhone({
    user: maya,
    at: here,
    permissions: {location: 'unasked'},
  });

  await phone.choose('Don’t allow');
  await expect(phone.getByText('Where shall we look?')).toBeVisible();
  await phone.expectAccessible();
  await tap(phone, 'Search for a suburb');
  await phone.getByRole('searchbox', {name: 'Suburb'}).fill('transide');
  await tap(phone, /^Tarnside/);
  await expect(button(phone, 'Lamp in Tarnside')).toBeVisible();
  await expect(
    phone.getByText(
      'Location is off for Kerbfind. Showing what’s near Tarnside.',
    ),
  ).toBeVisible();

  await openTab(phone, 'Profile');
  await tap(phone, /^Home location/);
  await phone.getByRole('searchbox', {name: 'an address'}).fill('18 zinn');
  await tap(phone, /^18 Zinnia St/);
  await tap(phone, 'Save home location');
  await expect(button(phone, /Home location.*Yarrowby/)).toBeVisible();
  expect(await maya.get('/me')).toMatchObject({
    home_lat: home.lat,
    home_lng: home.lng,
  });

  await phone.restart();
  await expect(button(phone, 'Rug near home')).toBeVisible();
  await expect(phone.getByText('Showing what’s near your home.')).toBeVisible();
  await tap(phone, 'Open Settings');
  await expect.poll(phone.openedUrls).toEqual(['app-settings:']);

  await phone.setPermission('location', 'granted');
  await expect(button(phone, 'Fern right here')).toBeVisible();
  await expect(phone.getByText('Location is off')).toHaveCount(0);

  await phone.moveTo(null);
  await phone.restart();
  await expect(phone.getByText('near where you last were')).toBeVisible();
  await expect(button(phone, 'Fern right here')).toBeVisible();

  await openTab(phone, 'Profile');
  await tap(phone, /^Home location/);
  await tap(phone, 'Remove');
  await answer(phone, 'Remove');
  await expect(phone.getByText('Home location removed')).toBeVisible();
  expect(await maya.get('/me')).toMatchObject({home_lat: null, home_lng: null});
});
