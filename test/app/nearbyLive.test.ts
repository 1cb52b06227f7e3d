import {cleanup, fireEvent, screen} from '@testing-library/react';
import {range} from 'es-toolkit';
import {afterEach, beforeEach, expect, it, vi} from 'vitest';
import {Clusterer, MOST_MARKERS, toPin} from '../../contract/markers';
import {travel} from '../support/globe';
import {HERE, showNearbyScreen, wait} from './nearbyScreen';

const START = Date.parse('2027-03-06T00:00:00Z');
const after = seconds => new Date(START + seconds * 1000).toISOString();

beforeEach(() => {
  vi.useFakeTimers({now: START});
});
afterEach(() => {
  cleanup();
  vi.useRealTimers();
});

const itemAt = (title, bearing, metres, fields?) => ({
  ...travel(HERE, bearing, metres),
  id: title,
  title,
  category: 'books',
  condition: 'good',
  location_type: 'kerb',
  status: 'active',
  photos: [],
  created_at: after(0),
  expires_at: after(72 * 3600),
  ...fields,
});
const placed = ({lat, lng, expires_at}) => ({lat, lng, expires_at});
const created = (item, revision = 11) => ({
  type: 'item.created',
  item,
  revision,
  from: null,
  to: placed(item),
});
const updated = (item, revision = 12) => ({
  type: 'item.updated',
  item,
  revision,
  from: placed(item),
  to: item.status === 'active' ? placed(item) : null,
});

const answerWith =
  (items, revision = 10) =>
  path =>
    path === '/items'
      ? {items, next_cursor: null, revision}
      : {
          pins: items.map(item => toPin(item, item)),
          clusters: [],
          level: 14,
          revision,
          as_of: after(0),
        };

const [chair, lamp, fern] = [
  itemAt('Chair', 0, 400),
  itemAt('Lamp', 120, 500),
  itemAt('Fern', 240, 300),
];

it('redraws one pin for one event, and refetches nothing', async () => {
  const tab = await showNearbyScreen(answerWith([chair, lamp]));
  expect(tab.sent.at(-1)).toMatchObject({
    type: 'subscribe',
    ...HERE,
    radius: 5,
  });

  for (const frame of [
    created(fern),
    updated({...chair, title: 'Stool'}),
    updated({...lamp, status: 'taken'}),
  ]) {
    tab.emit(frame);
    await wait(100);
  }
  expect(tab.markersDrawn.mock.calls).toEqual([['Fern'], ['Stool']]);
  expect(tab.markers()).toEqual(['Fern', 'Stool']);
  expect(screen.queryByText('1 new nearby')).not.toBeNull();

  fireEvent.click(screen.getByLabelText('List view'));
  const rows = screen.getAllByText(/^(Fern|Stool|Chair|Lamp|\d+ free things)$/);
  expect(rows.map(row => row.textContent)).toEqual([
    '2 free things',
    'Fern',
    'Stool',
  ]);
  expect(tab.get).not.toHaveBeenCalled();
});

it('draws a burst of 100 events in a few batches', async () => {
  const tab = await showNearbyScreen(answerWith([chair]));
  for (const n of range(100)) {
    tab.emit(created(itemAt(`Book ${n}`, n * 37, n * 40), 11 + n));
    await wait(1);
  }
  await wait(100);
  expect(tab.mapDrawn.mock.calls.length).toBeLessThan(10);
  fireEvent.click(screen.getByLabelText('List view'));
  expect(screen.queryByText('101 free things')).not.toBeNull();
});

it('holds at most 150 markers with 25,000 items in range, and keeps the count true', async () => {
  const crowd = new Clusterer(14);
  range(25_000).forEach(n =>
    crowd.addOne(itemAt(`Item ${n}`, n * 137.5, n / 5)),
  );
  const tab = await showNearbyScreen(path => ({
    ...answerWith([chair])(path),
    ...crowd.markers(),
  }));
  tab.emit(
    ...range(300).map(n => created(itemAt(`New ${n}`, n * 37, n * 16), 11 + n)),
    updated({...chair, status: 'taken'}, 400),
  );
  await wait(100);

  expect(tab.markers().length).toBeGreaterThan(0);
  expect(tab.markers().length).toBeLessThanOrEqual(MOST_MARKERS);
  fireEvent.click(screen.getByLabelText('List view'));
  expect(screen.queryByText('25,299 free things')).not.toBeNull();
  expect(tab.get).not.toHaveBeenCalled();
});

it('drops an item the moment it expires, unprompted', async () => {
  const tab = await showNearbyScreen(
    answerWith([chair, {...lamp, expires_at: after(5)}]),
  );
  await wait(START + 4999 - Date.now());
  expect(tab.markers()).toEqual(['Chair', 'Lamp']);
  await wait(1);
  expect(tab.markers()).toEqual(['Chair']);
});

it('applies to a slow answer the events that overtook it, and no others', async () => {
  let arrive;
  const arrival = new Promise(resolve => (arrive = resolve));
  const tab = await showNearbyScreen(path =>
    arrival.then(() => answerWith([chair, lamp])(path)),
  );
  tab.emit(created(lamp, 10), updated({...chair, status: 'taken'}, 11));
  await wait(100);
  arrive();
  await wait(100);
  expect(tab.markers()).toEqual(['Lamp']);
});

it('refetches only if something changed before the subscription began', async () => {
  let answer = answerWith([chair]);
  const tab = await showNearbyScreen(path => answer(path));
  answer = answerWith([chair, fern], 11);

  tab.emit({type: 'subscribed', revision: 10});
  await wait(100);
  expect(tab.markers()).toEqual(['Chair']);
  tab.emit({type: 'subscribed', revision: 11});
  await wait(100);
  expect(tab.markers()).toEqual(['Chair', 'Fern']);
});

it('refetches when it can’t be told exactly where an item was', async () => {
  const tab = await showNearbyScreen(answerWith([chair]));
  tab.emit({...updated(chair), from: {...placed(chair), blurred: true}});
  await wait(100);
  expect(tab.get.mock.calls.map(([path]) => path)).toContain('/items/map');
});

it('narrows the pins that it has while a search goes unanswered, and loses none', async () => {
  let answer = answerWith([chair, lamp]);
  const tab = await showNearbyScreen(path => answer(path));
  async function searchFor(value) {
    fireEvent.change(screen.getByRole('searchbox'), {target: {value}});
    await wait(500);
    await wait(500);
    return tab.markers();
  }

  answer = answerWith([]);
  expect(await searchFor('piano')).toEqual([]);
  answer = () => new Promise(() => {});
  expect(await searchFor('lamps')).toEqual(['Lamp']);
  fireEvent.click(screen.getByLabelText('List view'));
  expect(screen.queryByText('Lamp')).not.toBeNull();
  expect(screen.queryByText('Chair')).toBeNull();
  await searchFor('');
  expect(screen.queryByText('2 free things')).not.toBeNull();
});

it('calls an item new until its pin is opened, or for five minutes', async () => {
  const tab = await showNearbyScreen(answerWith([chair]));
  tab.emit(created(fern), created(lamp, 12));
  await wait(100);
  fireEvent.click(screen.getByText('Fern'));
  expect(screen.queryByText('1 new nearby')).not.toBeNull();

  vi.setSystemTime(after(300));
  tab.tick();
  expect(screen.queryByText(/new nearby/)).toBeNull();
});

it('moves the blue dot as the user walks, and searches nothing again', async () => {
  const {get, locate} = await showNearbyScreen(answerWith([]));
  const fix = travel(HERE, 0, 80);
  locate.mockResolvedValue({status: 'found', fix});
  await wait(11_000);
  expect(screen.getByText('You are here').dataset.lat).toBe(String(fix.lat));
  expect(get).not.toHaveBeenCalled();
});
