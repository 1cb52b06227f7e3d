import fc from 'fast-check';
import {expect, it} from 'vitest';
import {setScene} from '../../support/scene';
import {serverPerFile} from '../../support/serverPerFile';
import {callRoute, ROUTES} from './table';

const {server, signUp} = await serverPerFile();

const asCursor = key => Buffer.from(JSON.stringify(key)).toString('base64url');
const NO_ID = '00000000-0000-0000-0000-000000000000';
const AWKWARD = [
  ...[
    null,
    true,
    -1,
    1e308,
    5e-324,
    1e-200,
    [],
    [null],
    [NO_ID],
    {toString: 1},
  ],
  ...[
    '',
    ' ',
    'a\0b',
    'abc\ud83d',
    '%_\\',
    "o'k:*&|!(",
    'constructor',
    'é'.repeat(1500),
    NO_ID,
  ],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
  ...[
    asCursor([1e300, NO_ID]),
    asCursor([-1, -1, NO_ID]),
    asCursor([9e15, NO_ID]),
  ],
  // One character as people see it, and thousands as a database does.
  `abc${'\u0301'.repeat(2000)}`,
  ...fc.sample(fc.jsonValue({maxDepth: 2}), 4),
];
const asText = value =>
  typeof value === 'string' ? value : JSON.stringify(value);

function alterationsOf(name, scene) {
  const [, record, inputOf] = ROUTES[name];
  const isQuery = name.startsWith('GET');
  const fields = [
    ...Object.keys(inputOf?.(scene) ?? {}),
    ...(isQuery && /s$/.test(name) ? ['cursor'] : []),
  ];
  const ofFields = fields.flatMap(field =>
    AWKWARD.map(value => ({id, input}) => ({
      id,
      input: {...input, [field]: isQuery ? asText(value) : value},
    })),
  );
  const ofId = (record ? ['nope', '%00', '%E0%A4%A', NO_ID] : []).map(
    id =>
      ({input}) => ({id, input}),
  );
  const ofBody = (
    inputOf && !isQuery ? [undefined, null, [], 'text', {}] : []
  ).map(input => ({id}) => ({id, input}));
  return [...ofFields, ...ofId, ...ofBody];
}

const shared = await setScene(signUp);
const TAKING_INPUT = Object.keys(ROUTES).filter(
  name => alterationsOf(name, shared).length > 0,
);

it.each(TAKING_INPUT)(
  '%s answers malformed input without a fault',
  async name => {
    // A create needs its own allowance of posts.
    const scene = /^POST \/\w+$|messages$/.test(name)
      ? await setScene(signUp)
      : shared;
    const faults = await Promise.all(
      alterationsOf(name, scene).map(async alter => {
        const {status} = await callRoute(scene.owner, name, scene, alter);
        return status < 500 ? [] : JSON.stringify(alter({})).slice(0, 100);
      }),
    );
    expect(faults.flat()).toEqual([]);
  },
);

it.each([
  ['{"title":', 'application/json', 400],
  ['title=Chair', 'application/x-www-form-urlencoded', 400],
  ['{}', 'application/json; charset=latin1', 415],
])('refuses the body %s sent as %s', async (body, type, status) => {
  const headers = {
    'Content-Type': type,
    Authorization: `Bearer ${shared.owner.token}`,
  };
  const answer = await fetch(`${server.url}/items`, {
    method: 'POST',
    headers,
    body,
  });
  expect(answer.status).toBe(status);
  expect((await answer.json()).error.message).toMatch(/\.$/);
});

it('answers malformed frames without a fault, and keeps the socket', async () => {
  const circle = {lat: 1, lng: 2, radius: 5};
  const valid = [
    {type: 'subscribe', ...circle, q: 'chair', categories: []},
    {type: 'events.subscribe', ...circle},
    {type: 'requests.subscribe', ...circle},
    {type: 'post.watch', id: NO_ID},
  ];
  const live = await shared.owner.listen();
  const bursts = valid.flatMap(frame =>
    Object.keys(frame).map(field =>
      AWKWARD.map(value => ({...frame, [field]: value})),
    ),
  );
  for (const burst of [AWKWARD, ...bursts]) {
    burst.forEach(live.send);
    live.socket.send('not JSON');
    live.send({type: 'ping'});
    await live.next('pong');
  }
  const errors = live.frames.filter(frame => frame.type === 'error');
  expect(new Set(errors.map(frame => frame.code))).toEqual(
    new Set(['invalid']),
  );
});
