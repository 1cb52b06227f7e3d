import {expect, it} from 'vitest';
import {snapToGrid} from '../../contract/privacyGrid';
import {freshSpot, offset} from '../support/fixtures';
import {serverPerFile} from '../support/serverPerFile';

const {signUpAll, passHours} = await serverPerFile();

async function pair(wanted, offered) {
  const [seeker, giver] = await signUpAll('Priya', 'Tom');
  const spot = freshSpot();
  const request = await seeker.postRequest({
    ...spot,
    title: 'Desk',
    ...wanted,
  });
  const item = await giver.postItem({...spot, title: 'Desk', ...offered});
  /** How many the seeker sees, then how many the giver does. */
  const counts = async () => [
    (await seeker.get(`/requests/${request.id}/matches`)).items.length,
    (await giver.get(`/items/${item.id}/seekers`)).requests.length,
  ];
  return {seeker, giver, request, item, counts};
}

it.each([
  ['Small study desk', {title: 'Pine DESK'}, 1],
  ['Bookshelves', {title: 'Tall bookshelf'}, 1],
  ['A chair', {title: 'Four chairs'}, 1],
  ['Kid’s cafe set', {title: 'Café table'}, 1],
  ['طاولة صغيرة', {title: 'طاولة خشب'}, 1],
  ['A desk for my son', {title: 'A sofa for free'}, 0],
  ['Looking for 2 of these stools', {title: '2 of these beds'}, 0],
  ['For the', {title: 'For the'}, 0],
  ['Desk', {title: 'Chair', description: 'Suits a desk'}, 0],
  ['Desk', {title: 'Desk lamp', category: 'homewares'}, 0],
])('weighs “%s” against %j, the same both ways', async (title, item, count) => {
  const {counts} = await pair({title}, item);
  expect(await counts()).toEqual([count, count]);
});

it.each([
  [4990, -80, 1],
  [5010, 80, 0],
])('measures %i m between public points', async (metres, lean, count) => {
  const centre = snapToGrid(freshSpot());
  const {counts} = await pair(offset(centre, lean), offset(centre, metres));
  expect(await counts()).toEqual([count, count]);
});

it('follows edits, and ends with the request or the item', async () => {
  const {seeker, giver, request, item, counts} = await pair({}, {});
  await giver.patch(`/items/${item.id}`, {title: 'Table'});
  expect(await counts()).toEqual([0, 0]);
  await seeker.patch(`/requests/${request.id}`, {title: 'Tables'});
  expect(await counts()).toEqual([1, 1]);
  await seeker.post(`/requests/${request.id}/closed`);
  expect(await counts()).toEqual([0, 0]);

  const expiring = await pair({}, {});
  await passHours(72);
  expect(await expiring.counts()).toEqual([0, 0]);
});

it('hides a match from whoever blocked, and silently', async () => {
  const {seeker, giver, request, item, counts} = await pair({}, {});
  await seeker.post('/blocks', {target_type: 'item', target_id: item.id});
  expect(await counts()).toEqual([0, 1]);
  await giver.post('/blocks', {target_type: 'request', target_id: request.id});
  expect(await counts()).toEqual([0, 0]);
});

it('shows matches to the owner alone, and never their own posts', async () => {
  const {seeker, giver, request, item, counts} = await pair({}, {});
  await seeker.postItem({lat: item.lat, lng: item.lng, title: 'Desk'});
  await giver.postRequest({lat: item.lat, lng: item.lng, title: 'Desk'});

  expect(await counts()).toEqual([1, 1]);
  await expect(giver.get(`/requests/${request.id}/matches`)).rejects.toThrow(
    '403',
  );
  await expect(seeker.get(`/items/${item.id}/seekers`)).rejects.toThrow('403');
});
