import {MOST_MARKERS} from '../../contract/markers';
import {freshSpot, offset} from '../support/fixtures';
import {travel} from '../support/globe';
import {insertItems} from '../support/itemRows';
import {expect, test} from './support/fixtures';
import {addPhotos, describeItem, startPosting} from './support/itemForm';
import {button, pick, shown, tap} from './support/screens';

const markersOn = phone =>
  phone.getByRole('group', {name: 'Map of free things'}).getByRole('button');
const cardsOn = phone => phone.getByRole('button', {name: /posted/});

/** By the arrow key, which moves the map 100 points: a drag's glide depends on its speed. */
async function panNorth(phone) {
  await phone.settle();
  await phone.locator('canvas').press('ArrowUp');
  await phone.settle();
}

test('Acceptance check 1: New account', async ({openPhone}) => {
  const phone = await openPhone({at: freshSpot()});
  await tap(phone, 'Continue with Apple');
  await phone.choose('New neighbour');
  await phone.getByLabel('Display name').fill('Noor');
  await tap(phone, 'Continue');

  await expect(shown(phone, 'Nothing nearby yet')).toBeVisible();
  await expect(phone.getByRole('img', {name: 'You are here'})).toBeVisible();
  await expect(markersOn(phone)).toHaveCount(0);
  await phone.expectAccessible();
});

test('Acceptance check 2: Posting an item', async ({
  neighbourhood,
  openPhone,
}) => {
  const at = freshSpot();
  const giver = await openPhone({user: await neighbourhood.signUp('Maya'), at});
  const finder = await openPhone({
    user: await neighbourhood.signUp('Leo'),
    at: offset(at, -3000),
  });
  await shown(finder, 'Nothing nearby yet').waitFor();

  await startPosting(giver);
  await addPhotos(giver, 2);
  await describeItem(giver, 'Wicker basket');
  await tap(giver, 'Post it free');
  await expect(button(finder, 'Wicker basket')).toBeVisible({timeout: 5000});

  await tap(finder, '1 new nearby');
  await expect(cardsOn(finder)).toContainText('3 km · posted just now');
  await cardsOn(finder).click();
  await expect(shown(finder, 'Posted by Maya')).toBeVisible();
});

test('finds things by pin, spot, list and keyword, and keeps them offline', async ({
  neighbourhood,
  openPhone,
}) => {
  const at = freshSpot();
  const maya = await neighbourhood.signUp('Maya');
  await maya.postItem({...offset(at, 200), title: "Kid's café table"});
  for (const title of ['Garden hose', 'Garden fork']) {
    await maya.postItem({...offset(at, 0, -400), title, location_type: 'home'});
  }
  const phone = await openPhone({user: await neighbourhood.signUp('Leo'), at});

  await tap(phone, 'Garden fork and 1 more');
  await tap(phone, 'Next on this spot');
  await expect(shown(phone, '2 of 2')).toBeVisible();
  await expect(cardsOn(phone).last()).toBeInViewport({ratio: 0.9});
  await expect(cardsOn(phone).last()).toContainText(
    /From a home.*About \d00 m/,
  );
  await phone.expectAccessible();

  await pick(phone, 'List view');
  await expect(cardsOn(phone)).toContainText(['café', 'Garden', 'Garden']);
  await pick(phone, 'Newest');
  await expect(cardsOn(phone)).toContainText(['fork', 'hose', 'café']);
  await phone.expectAccessible();
  await phone.getByRole('searchbox').fill('kid’s cafe');
  await expect(cardsOn(phone)).toHaveText([/Kid's café table/]);
  await maya.postItem({...at, title: 'Not a match'});
  await maya.postItem({...offset(at, 3000), title: 'Kids cafe chairs'});
  await expect(shown(phone, '2 free things')).toBeVisible();
  await tap(phone, 'Clear search');
  await expect
    .poll(async () => JSON.stringify(await phone.stored()))
    .toContain('total\\":5');

  await phone.setAirplaneMode(true);
  await phone.moveTo(offset(at, 150));
  await phone.restart();
  await expect(shown(phone, /You’re offline/)).toBeVisible();
  await tap(phone, "Kid's café table");
  await expect(cardsOn(phone)).toContainText('50 m');

  await maya.postItem({...offset(at, 150, 250), title: 'Posted meanwhile'});
  await phone.setAirplaneMode(false);
  await expect(button(phone, 'Posted meanwhile')).toBeVisible();
  await expect(shown(phone, /You’re offline/)).toBeHidden();
});

test('searches another area, returns, and recovers from a failure', async ({
  neighbourhood,
  openPhone,
}) => {
  const at = freshSpot();
  const maya = await neighbourhood.signUp('Maya');
  await maya.postItem({...offset(at, 8000), title: 'Far wardrobe'});
  const phone = await openPhone({user: await neighbourhood.signUp('Leo'), at});
  await shown(phone, 'Nothing nearby yet').waitFor();

  const error = {code: 'too_many', message: 'Please wait a moment.'};
  await phone.route('**/items/map?*', call =>
    call.fulfill({status: 429, json: {error}}),
  );
  await panNorth(phone);
  await panNorth(phone);
  await tap(phone, 'Search this area');
  await expect(shown(phone, error.message)).toBeVisible();
  await phone.unroute('**/items/map?*');
  await tap(phone, 'Retry');
  await tap(phone, 'Far wardrobe');
  await expect(cardsOn(phone)).toContainText('8 km');

  await phone.setInFront(false);
  await phone.moveTo(offset(at, 1000));
  await phone.setInFront(true);
  await expect(cardsOn(phone)).toContainText('7 km');
  await maya.postItem({...offset(at, 8000), title: 'Far mirror'});
  await expect(button(phone, 'Far mirror and 1 more')).toBeVisible();

  await tap(phone, 'Show my location');
  await expect(shown(phone, 'Nothing nearby yet')).toBeVisible();
});

test('measures from the middle of the map when location is denied', async ({
  neighbourhood,
  openPhone,
}) => {
  const home = freshSpot();
  const maya = await neighbourhood.signUp('Maya');
  await maya.patch('/me', {home_lat: home.lat, home_lng: home.lng});
  await maya.postItem({...offset(home, 2000), title: 'Desk lamp'});
  const phone = await openPhone({
    user: maya,
    permissions: {location: 'denied'},
  });

  await tap(phone, 'Desk lamp');
  await expect(cardsOn(phone)).toContainText('2 km');
  await panNorth(phone);
  await expect(cardsOn(phone)).toContainText(/\d0 m/);
});

test('opens on photo pins in a crowded city, and draws them before the network answers', async ({
  neighbourhood,
  openPhone,
}) => {
  const {db, server, signUp} = neighbourhood;
  const [at, maya] = [freshSpot(), await signUp('Maya')];
  const city = Array.from({length: 2000}, (_item, n) => ({
    owner_id: maya.id,
    title: `Thing ${n}`,
    ...travel(at, n * 137.5, 4990 * Math.sqrt(n / 2000)),
  }));
  await insertItems(db, server.clock.now(), city);
  const phone = await openPhone({user: await signUp('Leo'), at});
  await expect(button(phone, 'Thing 1')).toBeVisible();
  expect(await markersOn(phone).count()).toBeLessThanOrEqual(MOST_MARKERS);

  await pick(phone, 'List view');
  await expect(shown(phone, '2,000 free things')).toBeVisible();
  await expect(async () => {
    await phone.mouse.move(200, 500);
    await phone.mouse.wheel(0, 1500);
    await expect(shown(phone, /^Thing [4-9]\d$/).first()).toBeVisible({
      timeout: 100,
    });
  }).toPass({intervals: [50]});
  expect(await cardsOn(phone).count()).toBeLessThan(30);

  await expect
    .poll(async () => JSON.stringify(await phone.stored()))
    .toContain('in view');
  await phone.route(/\/items(\/map)?\?/, () => {});
  await phone.restart();
  await expect(button(phone, 'Thing 1')).toBeVisible();
});
