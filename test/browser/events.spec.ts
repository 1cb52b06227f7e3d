import {freshSpot, offset} from '../support/fixtures';
import {expect, test} from './support/fixtures';
import {button, launchOn, openTab, pick, shown, tap} from './support/screens';

/** From the top of the screen down: the list recycles its rows in any order. */
function expectCards(phone, ...texts) {
  const read = () =>
    button(phone, /14 Pemble St/).evaluateAll(cards =>
      cards
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )
        .map(card => card.textContent),
    );
  return expect
    .poll(read)
    .toEqual(texts.map(text => expect.stringContaining(text)));
}

test('Acceptance check 7: Event to calendar', async ({
  neighbourhood,
  openPhone,
}) => {
  const at = freshSpot();
  const host = await neighbourhood.signUp('Isla');
  const user = await neighbourhood.signUp('Maya');
  const phone = await openPhone({user, at, permissions: {calendar: 'denied'}});
  await openTab(phone, 'Events');
  await expect(shown(phone, 'No events nearby yet')).toBeVisible();

  const event = await host.postEvent({
    ...offset(at, 700),
    title: 'Lemons and herbs',
    type: 'free_food',
    food_kind: 'garden',
    food_confirmed: true,
    anonymous: true,
    allow_messages: false,
  });
  await tap(phone, /Lemons and herbs.*14 Pemble St.*700 m/);
  await expect(shown(phone, 'Hosted by Anonymous')).toBeVisible();
  await expect(button(phone, 'Message')).toHaveCount(0);

  await test.step('a refusal leads to Settings', async () => {
    await tap(phone, 'Add to calendar');
    await tap(phone, 'Open Settings');
    await expect.poll(phone.openedUrls).toEqual(['app-settings:']);
  });

  await test.step('one tap adds it, and a second adds nothing', async () => {
    await phone.setPermission('calendar', 'unasked');
    await tap(phone, 'Add to calendar');
    await phone.choose('Allow');
    await tap(phone, 'Added');
    await expect(shown(phone, /already in your calendar/)).toBeVisible();
    expect(await phone.calendarEntries()).toMatchObject([
      {
        title: 'Lemons and herbs',
        startsAt: event.starts_at,
        endsAt: event.ends_at,
        location: '14 Pemble St, Wrenmoor',
      },
    ]);
  });

  await test.step('a changed event is announced, and can be added again', async () => {
    await host.patch(`/events/${event.id}`, {address: '6 Fernlock Ave'});
    await phone.tapNotification('New place: Lemons and herbs');
    await tap(phone, 'Add to calendar');
    await expect
      .poll(phone.calendarEntries)
      .toMatchObject([{}, {location: '6 Fernlock Ave'}]);
    await host.post(`/events/${event.id}/cancel`);
    await expect(shown(phone, 'The host cancelled this event.')).toBeVisible();
  });
});

test('Acceptance check 8: Event validation', async ({
  neighbourhood,
  town,
  openPhone,
}) => {
  const user = await neighbourhood.signUp('Maya');
  const ownEvents = async () => (await user.get('/me/events')).events;
  const phone = await openPhone({user, at: town});
  await openTab(phone, 'Events');
  await tap(phone, 'Create event');
  await pick(phone, 'Garage sale');
  await phone.getByRole('textbox', {name: 'Title'}).fill('Spare plums');

  await phone.getByLabel('End time').fill('07:00');
  await tap(phone, 'Post event');
  await expect(phone.getByRole('alert')).toHaveText(
    /end time must be after the start time/,
  );
  await phone.expectAccessible();

  await phone.getByLabel('End time').fill('11:30');
  await pick(phone, 'Free food');
  await pick(phone, 'Garden produce');
  await tap(phone, 'Post event');
  await expect(phone.getByRole('alert')).toHaveText(/Confirm that it’s only/);
  expect(await ownEvents()).toEqual([]);

  await phone.getByRole('checkbox').click();
  await tap(phone, 'Post event');
  await expect(shown(phone, '8:00 am – 11:30 am')).toBeVisible();

  await tap(phone, 'Edit');
  await phone.getByLabel('Start time').fill('09:15');
  await tap(phone, 'Save changes');
  await expect(shown(phone, '9:15 am – 11:30 am')).toBeVisible();

  await tap(phone, 'Cancel event');
  await tap(phone, 'Yes, cancel it');
  await tap(phone, 'Back');
  await expect(button(phone, /Spare plums/)).toHaveCount(0);
  expect(await ownEvents()).toMatchObject([
    {status: 'cancelled', food_kind: 'garden'},
  ]);
});

test('The list and the map follow the filter and the clock', async ({
  neighbourhood,
  openPhone,
}) => {
  const at = freshSpot();
  const host = await neighbourhood.signUp('Isla');
  await host.postEvent({
    ...offset(at, 300),
    title: 'Big sale',
    start: 1,
    end: 3,
  });
  await host.postEvent({
    ...offset(at, -300),
    title: 'All must go',
    type: 'moving_sale',
    start: 99,
  });
  const phone = await openPhone({user: await neighbourhood.signUp('Maya'), at});
  async function passHours(hours) {
    await neighbourhood.passHours(hours);
    await phone.syncClock();
  }

  await openTab(phone, 'Events');
  await pick(phone, 'Moving');
  await expectCards(phone, 'All must go');
  await pick(phone, 'Map view');
  await tap(phone, 'All must go');
  await expectCards(phone, 'All must go');
  await expect(button(phone, 'Big sale')).toHaveCount(0);

  await pick(phone, 'List view');
  await pick(phone, 'All');
  await expectCards(phone, 'Garage saleBig sale', 'All must go');
  await passHours(1.1);
  await expectCards(phone, 'On nowBig sale', 'All must go');
  await phone.expectAccessible();
  await passHours(2);
  await expectCards(phone, 'All must go', 'EndedBig sale');
  await passHours(24);
  await expectCards(phone, 'All must go');

  await host.postEvent({...offset(at, 8000), title: 'Across town'});
  await tap(phone, /Within 5 km/, /10 km/);
  await expectCards(phone, 'Across town', 'All must go');
});

test('A Sydney sale as daylight saving starts keeps its time on a phone in Perth', async ({
  neighbourhood,
  openPhone,
}) => {
  const {db, server, signUp} = neighbourhood;
  const seconds = (Date.parse('2027-09-25') - server.clock.now()) / 1000;
  await server.clock.advance(db, seconds);
  try {
    const at = freshSpot();
    const host = await signUp('Isla');
    const {id} = await host.postEvent(at);
    const launch = launchOn('event', {id});

    const sydney = await openPhone({user: host, at, launch});
    await tap(sydney, 'Edit');
    await expect(shown(sydney, /In Sydney time/)).toBeVisible();
    await sydney.getByLabel('Start time').fill('08:00');
    await sydney.getByLabel('End time').fill('13:00');
    await sydney.getByLabel('Start date').fill('2027-10-03');
    await tap(sydney, 'Save changes');
    await expect(shown(sydney, 'Sunday 3 October')).toBeVisible();

    const timeZone = 'Australia/Perth';
    const perth = await openPhone({user: await signUp('Maya'), at, timeZone});
    await openTab(perth, 'Events');
    await expect(shown(perth, '8:00 am – 1:00 pm · Sydney time')).toBeVisible();
    await perth.setAirplaneMode(true);
    await tap(perth, /^Add to calendar/);
    await expect.poll(perth.calendarEntries).toMatchObject([
      {
        startsAt: '2027-10-02T21:00:00.000Z',
        endsAt: '2027-10-03T02:00:00.000Z',
        timeZone: 'Australia/Sydney',
      },
    ]);

    await test.step('added offline and opened from a link, it is still followed', async () => {
      const told = perth.waitForResponse(/\/calendar$/);
      await perth.restart(launch);
      await perth.setAirplaneMode(false);
      await told;
      await expect(shown(perth, 'Hosted by Isla')).toBeVisible();
      await tap(sydney, 'Cancel event', 'Yes, cancel it');
      await expect(
        shown(perth, 'The host cancelled this event.'),
      ).toBeVisible();
      await expect
        .poll(perth.notifications)
        .toMatchObject([{title: expect.stringMatching(/^Cancelled/)}]);
    });
  } finally {
    await server.clock.advance(db, -seconds);
  }
});
