import {addHours} from 'date-fns';
import {build} from 'esbuild';
import {freshSpot, offset} from '../support/fixtures';
import {expect, test} from './support/fixtures';

// An iPhone lays screens out with Yoga, whose flexbox isn't quite the browser's.
const {outputFiles} = await build({
  entryPoints: ['test/browser/yoga/inPage.ts'],
  globalName: 'yoga',
  bundle: true,
  write: false,
  logLevel: 'error',
});

async function startTour(phone) {
  await phone.addScriptTag({content: outputFiles[0].text});

  const tap = (name, role = 'button') =>
    phone.getByRole(role, {name}).first().click();

  async function check(landmark) {
    await phone.getByText(landmark).filter({visible: true}).first().waitFor();
    await expect
      .configure({soft: true, timeout: 5000})
      .poll(() => phone.evaluate('yoga.layoutDifferences()'), landmark)
      .toEqual([]);
  }

  return {tap, check};
}

test('Yoga’s layout is told apart from the browser’s', async ({page}) => {
  await page.setContent(`
    <style>div {display: flex; flex-direction: column}</style>
    <div style="width: 300px; align-items: flex-start">
      <div style="flex-direction: row" aria-label="Shrink-wrapped row">
        <div style="flex-grow: 1; width: 40px; height: 40px"></div>
      </div>
    </div>`);
  await page.addScriptTag({content: outputFiles[0].text});
  expect(await page.evaluate('yoga.layoutDifferences()')).toContain(
    '“Shrink-wrapped row” is 40×40, but 300×40 on a phone',
  );
});

test('the screens lay out on an iPhone as they do in the browser', async ({
  neighbourhood,
  openPhone,
}) => {
  test.slow();
  const at = freshSpot();
  const maya = await neighbourhood.signUp('Maya');
  const tom = await neighbourhood.signUp('Tom');
  const now = neighbourhood.server.clock.now();
  const sofa = await maya.postItem({
    ...at,
    title: 'Blue sofa',
    location_type: 'home',
  });
  await tom.postItem(offset(at, 300));
  await tom.post('/requests', {
    ...at,
    title: 'Desk lamp',
    category: 'homewares',
  });
  await tom.post('/events', {
    ...at,
    type: 'garage_sale',
    title: 'Everything must go',
    address: '1 Quillet St',
    starts_at: addHours(now, 24),
    ends_at: addHours(now, 28),
    time_zone: 'Australia/Sydney',
  });
  const thread = await tom.post('/threads', {
    parent_type: 'item',
    parent_id: sofa.id,
  });
  await tom.post(`/threads/${thread.id}/messages`, {
    body: 'Could I collect it tomorrow morning, at about ten?',
  });

  const {tap, check} = await startTour(await openPhone({user: maya, at}));

  await check('All categories');
  await tap('List view', 'radio');
  await check('Nearest');
  await tap('Filters');
  await check('Recency');
  await tap('1 km');
  await check('Yearly');
  await tap('Close');
  await tap(/^Show \d/);

  await tap('Timber dining chair');
  await check('Directions');
  await tap('Back');
  await tap('Post an item');
  await check('Where is it?');
  await tap('Close');

  await tap('Events', 'tab');
  await check('Everything must go');
  await tap('Everything must go');
  await check('Hosted by');
  await tap('Back');
  await tap('Create event');
  await check('What’s on?');
  await tap('Close');

  await tap('Looking For', 'tab');
  await check('Desk lamp');

  await tap('Messages', 'tab');
  await check('Could I collect');
  await tap('Could I collect');
  await check('Mark taken');
  await tap('Back');

  await tap('Profile', 'tab');
  await check('Your impact');
  await tap('My posts');
  await check('Extend');
});
