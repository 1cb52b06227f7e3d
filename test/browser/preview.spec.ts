import {ask, say} from '../support/conversations';
import {freshSpot} from '../support/fixtures';
import {expectAccessible} from './support/accessibility';
import {collectComplaints} from './support/complaints';
import {expect, test} from './support/fixtures';
import {openTab} from './support/screens';

test.use({viewport: {width: 1440, height: 900}});

test('the preview shows two phones, each with controls of its own', async ({
  context,
  page,
  neighbourhood,
}) => {
  const complaints = collectComplaints(context);
  const maya = await neighbourhood.signUp('Maya', {subject: 'maya'});
  const tom = await neighbourhood.signUp('Tom', {subject: 'tom'});
  const item = await maya.postItem(freshSpot());
  const thread = await ask(tom, item);
  const first = page.getByTitle('First phone').contentFrame();
  const second = page.getByTitle('Second phone').contentFrame();

  await page.goto(neighbourhood.server.url);
  await first.getByRole('button', {name: 'Continue with Apple'}).click();
  await expectAccessible(page, {within: '.panels'});
  const registered = page.waitForResponse('**/me/push-token');
  await first.getByRole('button', {name: /^Maya/}).click();
  await registered;

  await test.step('a push is a banner that opens its screen', async () => {
    await say(tom, thread, 'Is it still there?');
    await first
      .getByRole('button', {name: /^Kerbfind .*Is it still there/})
      .click();
    await expect(first.getByRole('textbox', {name: 'Message'})).toBeVisible();
  });

  await test.step('airplane mode cuts off one phone and not the other', async () => {
    await page.getByRole('switch', {name: 'Airplane mode'}).check();
    await page.getByRole('switch', {name: 'Second phone'}).click();
    await openTab(second, 'Messages');
    await say(tom, thread, 'I’m on my way');
    await expect(second.getByText('I’m on my way')).toBeVisible();
    await expect(first.getByText('I’m on my way')).toHaveCount(0);

    await page.getByRole('radio', {name: 'First phone'}).check();
    await page.getByRole('switch', {name: 'Airplane mode'}).uncheck();
    await expect(
      first.locator('#root').getByText('I’m on my way'),
    ).toBeVisible();
  });

  await test.step('a narrow window shows the app alone', async () => {
    await page.setViewportSize({width: 390, height: 700});
    await expect(first.locator('.status-bar')).toBeHidden();
    expect(await page.getByTitle('First phone').boundingBox()).toEqual({
      x: 0,
      y: 0,
      width: 390,
      height: 700,
    });
  });
  expect(complaints.unexpected()).toEqual([]);
});
