// @vitest-environment node
import {expect, it} from 'vitest';
import {createPost} from '../../app/components/posts/form/createPost';
import {PostDraft} from '../../app/components/posts/form/PostDraft';
import {connectApi} from '../../app/services/api/client';
import {UserStore} from '../../app/services/storage/UserStore';
import {freshSpot, itemFields} from '../support/fixtures';
import {serverPerFile} from '../support/serverPerFile';

const {server, signUp, passHours} = await serverPerFile();
const BLANK = {title: '', place: null};
const kerb = itemFields(freshSpot());
const home = {...kerb, location_type: 'home'};

/** Gives the function that opens the draft on one phone, as after a restart. */
function newPhone() {
  const disk = new Map();
  const storage = {
    getItem: async key => disk.get(key),
    setItem: async (key, value) => disk.set(key, value),
    removeItem: async key => disk.delete(key),
    getAllKeys: async () => [...disk.keys()],
  };
  return async () =>
    new PostDraft(
      await UserStore.load(storage, 'maya', expect.unreachable),
      'draft',
      BLANK,
    );
}

const submit = (body, draft) =>
  createPost('/items', {body, resent: draft.tried}, draft);

async function signIn() {
  const maya = await signUp('Maya');
  connectApi({serverUrl: server.url, currentToken: () => maya.token});
  return maya;
}

it('keeps what was typed, but not a place that filled itself in', async () => {
  const openDraft = newPhone();
  const place = freshSpot();
  (await openDraft()).save({title: '', place});
  expect((await openDraft()).restored).toBeUndefined();
  (await openDraft()).save({title: 'Lamp', place});
  expect((await openDraft()).restored).toEqual({title: 'Lamp', place});
});

it('stays gone once posted, whatever the form reports as it closes', async () => {
  const openDraft = newPhone();
  const draft = await openDraft();
  draft.finish();
  draft.save({...BLANK, title: 'Lamp'});
  expect((await openDraft()).restored).toBeUndefined();
});

it('leaves one post, as the last try described it', async () => {
  const maya = await signIn();
  const openDraft = newPhone();
  for (const body of [home, kerb, home]) {
    await submit(body, await openDraft());
    expect((await maya.get('/me/items')).items).toMatchObject([body]);
  }
});

it.each([
  ['removed', (maya, id) => maya.delete(`/items/${id}`)],
  ['expired', () => passHours(73)],
])(
  'posts afresh when the try that got through is now %s',
  async (status, end) => {
    const maya = await signIn();
    const openDraft = newPhone();
    const {id} = await submit(kerb, await openDraft());
    await end(maya, id);
    await submit(kerb, await openDraft());
    expect((await maya.get('/me/items')).items).toMatchObject([
      {status: 'active'},
      {id, status},
    ]);
  },
);
