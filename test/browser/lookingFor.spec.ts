import {freshSpot, offset} from '../support/fixtures';
import {expect, test} from './support/fixtures';
import {button, openTab, shown, tap} from './support/screens';

test('Acceptance check 12: Looking For reply', async ({
  neighbourhood,
  openPhone,
}) => {
  const at = freshSpot();
  const tom = await neighbourhood.signUp('Tom');
  const [seeker, giver] = await Promise.all([
    openPhone({user: await neighbourhood.signUp('Priya'), at}),
    openPhone({user: tom, at: offset(at, 900)}),
  ]);
  await openTab(giver, 'Looking For');
  await expect(shown(giver, 'No neighbours are asking yet')).toBeVisible();

  await test.step('a request reaches an open board', async () => {
    await openTab(seeker, 'Looking For');
    await tap(seeker, 'Ask');
    await seeker.getByRole('textbox', {name: 'Title'}).fill('Small study desk');
    await seeker
      .getByRole('combobox', {name: 'Category'})
      .selectOption('Furniture');
    await tap(seeker, 'Post request');
    await expect(button(seeker, /Small study desk.*Yours/)).toBeVisible();
    await expect(shown(giver, 'Priya · Furniture')).toBeVisible();
    await giver.expectAccessible();
  });

  await test.step('the reply arrives live in Messages', async () => {
    await openTab(seeker, 'Messages');
    await tap(giver, /I have one/);
    await giver
      .getByRole('textbox', {name: /Message/})
      .fill('Would a pine one do?');
    await tap(giver, 'Send');
    await expect(shown(seeker, 'Would a pine one do?')).toBeVisible();
    await tap(giver, 'Back');
  });

  await test.step('a matching item shows on both sides', async () => {
    await openTab(seeker, 'Looking For');
    const {id} = await tom.postItem({...offset(at, 900), title: 'Pine desk'});
    await giver.openLink(`kerbfind://item/${id}`);
    await expect(shown(giver, '1 neighbour is looking for this')).toBeVisible();
    await tap(giver, 'Back');
    await tap(seeker, /1 match nearby/);
    await expect(button(seeker, /Pine desk/)).toBeVisible();
  });

  await test.step('a fulfilled request leaves the board', async () => {
    await tap(seeker, 'Mark fulfilled');
    await tap(seeker, 'Yes, it’s fulfilled');
    await expect(shown(seeker, 'You found one')).toBeVisible();
    await expect(shown(giver, 'No neighbours are asking yet')).toBeVisible();
  });
});
