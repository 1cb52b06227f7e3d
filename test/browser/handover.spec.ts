import {tz} from '@date-fns/tz';
import {addDays, differenceInMinutes, format} from 'date-fns';
import {ask} from '../support/conversations';
import {freshSpot} from '../support/fixtures';
import {expect, test} from './support/fixtures';
import {button, launchOn, shown, tap} from './support/screens';

const address = '18 Quillet St, Wrenmoor';

test('a giver and two askers go from Reserve through a no-show to taken', async ({
  neighbourhood: {server, signUp, passHours},
  openPhone,
}) => {
  const at = freshSpot();
  const [maya, tom, leo] = await Promise.all(
    ['Maya', 'Tom', 'Leo'].map(name => signUp(name)),
  );
  const bike = await maya.postItem({
    ...at,
    title: 'Red bike',
    location_type: 'home',
    address: '18 Quillet St',
  });
  const launch = launchOn('item', bike);
  const [giver, first, second] = await Promise.all(
    [maya, tom, leo].map(user => openPhone({user, at, launch})),
  );
  const pushed = async user => (await user.pushes()).map(({body}) => body);

  await test.step('the giver sees who asked, in order', async () => {
    await tap(first, 'Message', 'Is this still available?');
    await expect(shown(first, 'Sent')).toBeVisible();
    await ask(leo, bike, 'Me please');
    await tap(second, 'Message');
    await tap(giver, 'See who asked');
    await expect(button(giver, /^Leo 2nd/)).toBeVisible();
    await giver.expectAccessible();
    await tap(giver, /^Tom 1st/);
    await expect(shown(first, /^Read \d/)).toBeVisible();
  });

  await test.step('she reserves it for the first, and shares her address', async () => {
    const tomorrow = format(addDays(server.clock.now(), 1), 'yyyy-MM-dd', {
      in: tz('Australia/Sydney'),
    });
    await tap(giver, 'Reserve');
    await giver.getByRole('switch', {name: /Pickup time/}).click();
    await giver.getByLabel('Date', {exact: true}).fill(tomorrow);
    await giver.getByLabel('Time', {exact: true}).fill('10:00');
    await tap(giver, 'Reserve it', 'Share address');
    const field = giver.getByRole('textbox', {name: 'Address', exact: true});
    await expect(field).toHaveValue('18 Quillet St');
    await field.fill(address);
    await button(giver, 'Share this address').dblclick();

    await expect(shown(giver, 'Address shared with Tom only')).toBeVisible();
    await expect(
      shown(first, /^Reserved for you · \w+ 10:00 am$/),
    ).toBeVisible();
    await tap(first, 'Directions');
    await expect
      .poll(first.openedUrls)
      .toEqual([expect.stringContaining(String(at.lng))]);
    await first.expectAccessible();
    await expect(shown(second, 'Reserved')).toBeVisible();
    await expect(second.getByText(/Quillet|Tom\b/)).toHaveCount(0);
  });

  await test.step('he puts it in his calendar and is reminded, but doesn’t come', async () => {
    await tap(first, 'Add to calendar');
    await expect(button(first, 'Added')).toBeVisible();
    const [entry] = await first.calendarEntries();
    expect(entry).toMatchObject({
      title: 'Collect: Red bike',
      location: address,
    });
    expect(format(entry.startsAt, 'HH:mm', {in: tz(entry.timeZone)})).toBe(
      '10:00',
    );

    await passHours(
      (differenceInMinutes(entry.startsAt, server.clock.now()) - 50) / 60,
    );
    expect((await pushed(tom)).at(-1)).toContain(
      '“Red bike” is waiting for you',
    );
    await passHours(2);
  });

  await test.step('she withdraws the address and releases it', async () => {
    await tap(giver, 'Withdraw address', 'Withdraw');
    await expect(shown(first, 'Address withdrawn')).toBeVisible();
    await tap(giver, 'Reserved', 'Release reservation', 'Release');
    await expect(shown(first, 'Maya released the reservation')).toBeVisible();
    await expect(first.getByText(/Quillet/)).toHaveCount(0);
    await expect(shown(second, 'It’s free again')).toBeVisible();
  });

  await test.step('the second asker gets it', async () => {
    await tap(giver, 'Back', /^Leo 2nd/, 'Reserve', 'Reserve it');
    await expect(button(second, 'Reserved for you')).toBeVisible();
    await tap(giver, 'Mark taken', 'Yes, it’s taken');
    for (const phone of [first, second]) {
      await expect(shown(phone, 'It has been taken')).toBeVisible();
      await expect(shown(phone, 'Taken')).toBeVisible();
    }
  });

  expect(await pushed(tom)).toEqual([
    'It’s reserved for you',
    'Shared an address with you',
    expect.stringContaining('waiting for you'),
    'The reservation was released',
    'It has been taken',
  ]);
  expect(await pushed(leo)).toEqual([
    'It’s free again',
    'It’s reserved for you',
    'It has been taken',
  ]);
  expect(await second.notifications(), 'none for the thread on screen').toEqual(
    [],
  );
});
