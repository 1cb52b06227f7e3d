import {build} from 'esbuild';
import {ask} from '../support/conversations';
import {freshSpot, offset} from '../support/fixtures';
import {expect, test} from './support/fixtures';
import {openTab, pick, tap} from './support/screens';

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

  async function check(landmark) {
    await phone.getByText(landmark).filter({visible: true}).first().waitFor();
    await expect
      .configure({soft: true, timeout: 5000})
      .poll(() => phone.evaluate('yoga.layoutDifferences()'), landmark)
      .toEqual([]);
  }

  return check;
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
  await tom.postEvent({
    ...at,
    title: 'Everything must go',
    address: '1 Quillet St',
  });
  await ask(tom, sofa, 'Could I collect it tomorrow morning, at about ten?');

  const phone = await openPhone({user: maya, at});
  const check = await startTour(phone);

  await check('All categories');
  await pick(phone, 'List view');
  await check('Nearest');
  await tap(phone, 'Filters');
  await check('Recency');
  await tap(phone, /1 km/);
  await check('Yearly');
  await tap(phone, 'Close');
  await tap(phone, /^Show \d/);

  await tap(phone, /Timber dining chair/);
  await check('Directions');
  await tap(phone, 'Back');
  await tap(phone, 'Post an item');
  await check('Where is it?');
  await tap(phone, 'Close');

  await openTab(phone, 'Events');
  await check('Everything must go');
  await tap(phone, /Everything must go.*Quillet St/);
  await check('Hosted by');
  await tap(phone, 'Back');
  await tap(phone, 'Create event');
  await check('What’s on?');
  await tap(phone, 'Close');

  await openTab(phone, 'Looking For');
  await check('Desk lamp');

  await openTab(phone, 'Messages');
  await check('Could I collect');
  await tap(phone, /Could I collect/);
  await check('Mark taken');
  await tap(phone, 'Back');

  await openTab(phone, 'Profile');
  await check('Your impact');
  await tap(phone, /My posts/);
  await check('Extend');
});
