import {range} from 'es-toolkit';
import {expect, it} from 'vitest';
import {serverPerFile} from '../support/serverPerFile';

const {signUp, passHours} = await serverPerFile();

const PATH = '/me/saved-filters';
const BOOKS = {
  name: 'Good books 📚',
  radius_km: 2,
  categories: ['books', 'plants'],
  conditions: ['as_new', 'good'],
  recency_hours: 24,
};

async function subscriber() {
  const user = await signUp('Maya');
  await user.post('/dev/pro', {expires_in_seconds: 3600});
  return user;
}

it('saves, renames and deletes a filter', async () => {
  const maya = await subscriber();
  const saved = await maya.post(PATH, BOOKS);
  expect(saved).toEqual({...BOOKS, id: expect.any(String)});

  await maya.patch(`${PATH}/${saved.id}`, {name: ' TV '});
  expect((await maya.get(PATH)).saved_filters).toEqual([
    {...saved, name: 'TV'},
  ]);

  await maya.delete(`${PATH}/${saved.id}`);
  expect((await maya.get(PATH)).saved_filters).toEqual([]);
});

it('saves once for one idempotency key', async () => {
  const maya = await subscriber();
  const save = () => maya.post(PATH, BOOKS, {'Idempotency-Key': 'once'});
  const [first, second] = await Promise.all([save(), save()]);
  expect(second).toEqual(first);
  expect((await maya.get(PATH)).saved_filters).toEqual([first]);
});

it('keeps twenty, however many are saved at once', async () => {
  const maya = await subscriber();
  const answers = await Promise.all(
    range(25).map(() => maya.send('POST', PATH, BOOKS)),
  );
  const refused = answers.filter(answer => answer.status === 429);
  expect(refused).toHaveLength(5);
  expect(refused[0].body.error.message).toContain('20 saved filters');
  expect((await maya.get(PATH)).saved_filters).toHaveLength(20);
});

it('keeps filters, locked, when Pro lapses', async () => {
  const maya = await subscriber();
  const saved = await maya.post(PATH, BOOKS);
  await passHours(2);

  const save = await maya.send('POST', PATH, BOOKS);
  const rename = await maya.send('PATCH', `${PATH}/${saved.id}`, {name: 'New'});
  expect(save.body.error.code).toBe('pro_required');
  expect(rename.body.error.code).toBe('pro_required');
  expect((await maya.get(PATH)).saved_filters).toEqual([saved]);
});

it('keeps one user’s filters from another', async () => {
  const [maya, tom] = await Promise.all([subscriber(), subscriber()]);
  const saved = await maya.post(PATH, BOOKS);
  const path = `${PATH}/${saved.id}`;

  expect((await tom.get(PATH)).saved_filters).toEqual([]);
  expect((await tom.send('PATCH', path, {name: 'Mine'})).status).toBe(404);
  expect((await tom.send('DELETE', path)).status).toBe(404);
  expect((await maya.get(PATH)).saved_filters).toEqual([saved]);
});

it.each([
  ['name', '   '],
  ['name', 'x'.repeat(61)],
  ['radius_km', 26],
  ['categories', ['boats']],
  ['recency_hours', 5],
])('names a bad %s', async (field, value) => {
  const maya = await subscriber();
  const answer = await maya.send('POST', PATH, {...BOOKS, [field]: value});
  expect(answer.status).toBe(400);
  expect(Object.keys(answer.body.error.fields)).toEqual([field]);
});
