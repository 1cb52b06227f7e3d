import sql from 'sql-template-tag';
import {ask, messagesIn, say} from '../support/conversations';
import {freshSpot} from '../support/fixtures';
import {expect, test} from './support/fixtures';
import {addPhotos, describeItem, startPosting} from './support/itemForm';
import {button, launchOn, shown, tap} from './support/screens';

async function scene({signUp}, fields = {}) {
  const at = freshSpot();
  const [maya, tom] = await Promise.all([signUp('Maya'), signUp('Tom')]);
  return {at, maya, tom, item: await maya.postItem({...at, ...fields})};
}

test('Acceptance check 4: Messaging off', async ({
  neighbourhood,
  openPhone,
}) => {
  const at = freshSpot();
  const [maya, tom] = [
    await neighbourhood.signUp('Maya'),
    await neighbourhood.signUp('Tom'),
  ];
  const giver = await openPhone({user: maya, at});
  await startPosting(giver);
  await addPhotos(giver, 1);
  await describeItem(giver, 'Enamel teapot');
  await giver.getByRole('switch', {name: /Allow messages/}).click();
  await tap(giver, 'Post it free');
  await expect(button(giver, 'Mark taken')).toBeVisible();

  const [{id}] = (await maya.get('/me/items')).items;
  const finder = await openPhone({
    user: tom,
    at,
    launch: launchOn('item', {id}),
  });
  await tap(finder, 'Ask “Is it still there?”');
  await expect(button(finder, 'Message')).toHaveCount(0);
  await expect(shown(giver, 'Is it still there?')).toBeVisible();

  await maya.post(`/items/${id}/comments`, {body: 'Yes, by the gate'});
  await expect(shown(finder, '2 comments')).toBeVisible();
  await expect(shown(finder, 'Giver')).toBeVisible();

  await tap(finder, 'Add a comment');
  const box = finder.getByRole('textbox', {name: 'Add a comment'});
  await expect(box).toBeFocused();
  await finder.setAirplaneMode(true);
  await box.fill('On my way');
  await expect(button(finder, 'Send')).toBeDisabled();
  await tap(finder, 'Back');
  await finder.setAirplaneMode(false);
  await tap(finder, 'Add a comment', 'Send');
  await expect(box).toHaveValue('');
  await expect(shown(giver, 'On my way')).toBeVisible();
  await finder.expectAccessible();

  await button(finder, 'Your comment: options').first().click();
  await tap(finder, 'Delete comment', 'Delete');
  await expect(shown(giver, '2 comments')).toBeVisible();
});

test('nothing typed is lost or sent twice, offline, on failure or across a restart', async ({
  neighbourhood,
  openPhone,
}) => {
  const {at, maya, tom, item} = await scene(neighbourhood);
  const thread = await ask(tom, item);
  const launch = launchOn('thread', thread);
  const phone = await openPhone({
    user: tom,
    at,
    launch,
    permissions: {notifications: 'unasked'},
  });
  const box = phone.getByRole('textbox', {name: 'Message Maya'});

  await box.fill('Could I come at 10?');
  await phone.setAirplaneMode(true);
  await expect(shown(phone, /^You’re offline\. Your message/)).toBeVisible();
  await expect(button(phone, 'Send')).toBeDisabled();
  await phone.setAirplaneMode(false);

  const error = {code: 'too_many', message: 'Too many for now.'};
  const onSend = handle =>
    phone.route('**/messages', route =>
      route.request().method() === 'POST' ? handle(route) : route.fallback(),
    );
  await onSend(route => route.fulfill({status: 429, json: {error}}));
  await tap(phone, 'Send');
  await expect(shown(phone, error.message)).toBeVisible();
  await box.fill('Or at 11');
  await phone.restart(launch);
  await expect(shown(phone, 'Not sent')).toBeVisible();
  await expect(box).toHaveValue('Or at 11');

  // The first answer is lost on its way back.
  let answers = 0;
  await onSend(async route => {
    const response = await route.fetch();
    await (answers++ === 0 ? route.abort() : route.fulfill({response}));
  });
  await tap(phone, 'Retry');
  await phone.choose('Allow');
  await expect(shown(phone, 'Could I come at 10?')).toHaveCount(1);
  await expect(shown(phone, 'Sent')).toBeVisible();
  expect(await messagesIn(thread, maya)).toHaveLength(1);

  await maya.patch(`/items/${item.id}`, {allow_messages: false});
  await expect(shown(phone, /turned messages off/)).toBeVisible();
  await expect(box).toHaveCount(0);
  await say(maya, thread, 'Ten is fine');
  await expect(box).toHaveValue('Or at 11');
});

test('the inbox and its badge follow messages, a moderator and a block', async ({
  neighbourhood,
  openPhone,
}) => {
  const {at, maya, tom, item} = await scene(neighbourhood);
  const leo = await neighbourhood.signUp('Leo');
  const phone = await openPhone({user: maya, at});
  const tab = phone.getByRole('tab', {name: /Messages/});
  await tab.click();
  await expect(shown(phone, 'No messages yet')).toBeVisible();

  await ask(tom, item, 'Still there?');
  const spam = await say(leo, await ask(leo, item), 'Cheap pills');
  await expect(tab).toHaveAccessibleName('Messages 2');
  await expect(shown(phone, 'Cheap pills')).toBeVisible();
  await expect(button(phone, /Your post$/)).toHaveCount(1);
  await phone.expectAccessible();

  await neighbourhood.db.run(
    sql`update messages set hidden = true where id = ${spam.id}`,
  );
  await expect(tab).toHaveAccessibleName('Messages 1');
  await expect(shown(phone, 'Cheap pills')).toHaveCount(0);

  await tap(phone, /^Tom/, 'Report or block', 'Block Tom', 'Block');
  await expect(shown(phone, 'No messages yet')).toBeVisible();
  await expect(tab).toHaveAccessibleName('Messages');
});

test('a long thread keeps its end in view as the keyboard takes room, and pages back', async ({
  neighbourhood,
  openPhone,
}) => {
  const {at, maya, tom, item} = await scene(neighbourhood);
  const thread = await ask(tom, item);
  for (let line = 1; line <= 35; line++) {
    await say(tom, thread, `Line ${line}`);
  }
  const launch = launchOn('thread', thread);
  const phone = await openPhone({user: maya, at, launch, size: 'small'});
  await expect(shown(phone, 'Line 35')).toBeInViewport();

  await phone.setViewportSize({width: 375, height: 407});
  await expect(shown(phone, 'Line 31')).not.toBeInViewport();
  await expect(shown(phone, 'Line 35')).toBeInViewport();

  await shown(phone, 'Line 35').hover();
  await expect
    .poll(async () => {
      await phone.mouse.wheel(0, -2000);
      return shown(phone, 'Line 1').count();
    })
    .toBe(1);
});
