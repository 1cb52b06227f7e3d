import {range} from 'es-toolkit';
import fc from 'fast-check';
import {expect, it} from 'vitest';
import {addressCsv, geoNamesRow, loadPlaces} from '../support/addresses';
import {freshSpot, offset} from '../support/fixtures';
import {serverPerFile} from '../support/serverPerFile';

const {server, signUp, visitor} = await serverPerFile();
const maya = await signUp('Maya');
const town = freshSpot();

function house(number, street, suburb, northM, more = {}) {
  const area = {suburb, region: 'VIC', postcode: '3999'};
  return {number, street, ...area, ...offset(town, northM), ...more};
}

await loadPlaces(
  server,
  addressCsv([
    house('27', 'ASHVANE STREET', 'WRENMOOR', 100),
    house('29A', 'ASHVANE ST', 'WRENMOOR', 120),
    house('270', 'ASHVANE STREET', 'WRENMOOR', 600),
    house('27', 'Ashvane Rd', 'Sallowby', 9000),
    house('10/244-246', 'MCKINNON ROAD', 'ST ALDER', 2000),
    house('8', 'Rue de l’Église', 'Wrenmoor', 300),
    house('5', 'Улица Пушкина', 'Wrenmoor', 400),
    house('1400', 'SW 11TH AVE', '', 500, {unit: 'APT 1'}),
    house('1400', 'SW 11TH AVE', '', 540, {unit: '# 2'}),
    house('3', '8 Mile Rd', 'Sallowby', 9500),
    ...range(20).map(n => house('1', 'Tarn Way', `Vale ${n}`, 1000 + n)),
  ]),
);
await loadPlaces(
  server,
  [
    ...range(9).map(n => ({
      suburb: `St Orme Park ${n}`,
      ...offset(town, 90_000),
    })),
    {suburb: 'St Orme', ...offset(town, 95_000)},
    {suburb: 'Tarn', postcode: '0800', ...offset(town, 40_000)},
    {suburb: 'Tarn', postcode: '0801', ...offset(town, 55_000)},
    {
      suburb: 'Tarn',
      state: ['New South Wales', 'NSW'],
      ...offset(town, 700_000),
    },
  ]
    .map(geoNamesRow)
    .join(''),
);

async function search(q, from: object = town) {
  return (await maya.get('/places', {q, ...from})).places;
}

async function addresses(q, from?) {
  return (await search(q, from)).map(place => place.address);
}

it('a number and the start of a street find the house', async () => {
  const [first] = await search('27 ash');
  expect(first).toEqual({
    kind: 'address',
    name: '27 Ashvane Street',
    area: 'Wrenmoor VIC 3999',
    address: '27 Ashvane Street, Wrenmoor',
    ...offset(town, 100),
    distance_m: 100,
  });
});

it('the nearest comes first', async () => {
  const both = ['27 Ashvane Street, Wrenmoor', '27 Ashvane Rd, Sallowby'];
  expect(await addresses('27 ashvane')).toEqual(both);
  expect(await addresses('27 ashvane', offset(town, 8000))).toEqual(
    both.toReversed(),
  );
});

it('a letter or two give the nearest matches, from close by and from afar', async () => {
  const vales = range(8).map(n => `1 Tarn Way, Vale ${n}`);
  expect(await addresses('1 t')).toEqual(vales);
  expect(await addresses('1 t', offset(town, -50_000))).toEqual(vales);
});

it.each([
  ['27 ashvane st', '27 Ashvane Street, Wrenmoor'],
  ['27 Ashvane Road', '27 Ashvane Rd, Sallowby'],
  ['27 ashv sall', '27 Ashvane Rd, Sallowby'],
  ['Ashvane St 27', '27 Ashvane Street, Wrenmoor'],
  ['27 Ashvane St., Wrenmoor VIC 3999', '27 Ashvane Street, Wrenmoor'],
  ['27 Ashvane St, Wrenmoor, Australia', '27 Ashvane Street, Wrenmoor'],
  ['27 ashvane st bldg u australia', '27 Ashvane Street, Wrenmoor'],
  ['29 ashvane st', '29A Ashvane Street, Wrenmoor'],
  ['3/27 ashvane st', '3/27 Ashvane Street, Wrenmoor'],
  ['Unit 3, 27 Ashvane St', '3/27 Ashvane Street, Wrenmoor'],
  ['244 mckinnon rd saint alder', '244-246 McKinnon Road, St Alder'],
  ['10/244-246 McKinnon', '10/244-246 McKinnon Road, St Alder'],
  ["8 RUE DE L'EGLISE", '8 Rue de l’Église, Wrenmoor'],
  ['5 ПУШКЕНА', '5 Улица Пушкина, Wrenmoor'],
  ['1400 southwest 11th avenue', '1400 SW 11th Ave, Wrenmoor'],
  ['1400 11th wrenmoor', '1400 SW 11th Ave, Wrenmoor'],
  ['3 8 mile rd', '3 8 Mile Rd, Sallowby'],
  ['27 ashvane stret', '27 Ashvane Street, Wrenmoor'],
  ['27 ahsva', '27 Ashvane Street, Wrenmoor'],
])('“%s” finds %s', async (typed, address) => {
  expect((await search(typed))[0]).toMatchObject({kind: 'address', address});
});

it('any one typo is forgiven', async () => {
  const word = 'mckinnon';
  const typo = fc
    .tuple(fc.nat(word.length - 1), fc.constantFrom(...'aeiouxz'), fc.nat(3))
    .map(([at, letter, kind]) => {
      const [here, next = ''] = word.slice(at);
      const edits = [next, letter + next, letter + here + next, next + here];
      return word.slice(0, at) + edits[kind] + word.slice(at + 2);
    });
  await fc.assert(
    fc.asyncProperty(typo, async typed => {
      expect(await addresses(`${typed} rd`)).toEqual([
        'McKinnon Road, St Alder',
      ]);
    }),
    {numRuns: 40},
  );
});

it('a unit has its own point', async () => {
  expect(await search('1400 SW 11th Ave # 2')).toMatchObject([
    offset(town, 540),
  ]);
});

it('a number that the data lacks gives the street, and is kept', async () => {
  expect(await search('2 ashvane st')).toMatchObject([
    {
      kind: 'street',
      name: 'Ashvane Street',
      address: '2 Ashvane Street, Wrenmoor',
    },
  ]);
  expect(await addresses('8 mile rd')).toEqual(['8 Mile Rd, Sallowby']);
});

it('a suburb’s name finds the suburb, not each street in it', async () => {
  expect(await search('wrenm', {})).toMatchObject([
    {kind: 'suburb', name: 'Wrenmoor', area: 'VIC', distance_m: null},
  ]);
});

it('suburbs merge by name and state, and nearer streets don’t hide them', async () => {
  const places = await search('tarn');
  expect(places).toHaveLength(8);
  expect(places.filter(({kind}) => kind === 'suburb')).toMatchObject([
    {area: 'VIC'},
    {area: 'NSW'},
  ]);
  expect(await search('tarn new south')).toMatchObject([{area: 'NSW'}]);
  expect(await search('0801')).toMatchObject([{name: 'Tarn', area: 'VIC'}]);
});

it('a suburb typed in full leads nearer ones that only begin the same', async () => {
  expect((await addresses('saint orme'))[0]).toBe('St Orme');
  expect((await addresses('st orme vic'))[0]).toBe('St Orme');
  expect((await addresses('st or'))[0]).toBe('St Orme Park 0');
});

it('no text breaks the search', async () => {
  const piece = fc.constantFrom(...`'\\%^&|!:*()#/,. 1aé👍`, 'ashvane', 'unit');
  await fc.assert(
    fc.asyncProperty(fc.array(piece, {maxLength: 12}), async pieces => {
      expect(await search(`${pieces.join('')} zzzz`)).toBeInstanceOf(Array);
    }),
    {numRuns: 60},
  );
  expect(await search('%')).toEqual([]);
});

it('bad input is refused by name, and so is a stranger', async () => {
  for (const [query, field] of [
    ['q=+', 'q'],
    ['q=a%00', 'q'],
    [`q=${'a'.repeat(201)}`, 'q'],
    ['q=ash&lat=91&lng=0', 'lat'],
    ['q=ash&lng=0', 'lat'],
  ]) {
    const {status, body} = await maya.send('GET', `/places?${query}`);
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
  }
  expect((await visitor.send('GET', '/places?q=ash')).status).toBe(401);
});
