import {minBy, range} from 'es-toolkit';
import fc from 'fast-check';
import {expect, it} from 'vitest';
import {distanceMetres} from '../../contract/geo';
import {addressCsv, geoNamesRow, loadPlaces} from '../support/addresses';
import {freshSpot, offset} from '../support/fixtures';
import {travel} from '../support/globe';
import {serverPerFile} from '../support/serverPerFile';

const {server, signUp} = await serverPerFile();
const maya = await signUp('Maya');
const namesAt = point => maya.get('/places/at', point);

it('a point has no names where no data is loaded', async () => {
  expect(await namesAt(freshSpot())).toEqual({address: '', public_suburb: ''});
});

it('OpenAddresses alone gives the house, and the suburb beyond it', async () => {
  const spot = freshSpot();
  const street = {street: 'ASHVANE ST', suburb: 'WRENMOOR'};
  await loadPlaces(server, addressCsv([{number: '4/27', ...street, ...spot}]));
  expect(await namesAt(offset(spot, 15))).toEqual({
    address: '27 Ashvane St, Wrenmoor',
    public_suburb: 'Wrenmoor',
  });
  expect((await namesAt(offset(spot, 3000))).address).toBe('Wrenmoor');
  expect((await namesAt(offset(spot, 11_000))).address).toBe('');
});

it('GeoNames alone gives the suburb, not a nearer mail centre', async () => {
  const spot = freshSpot();
  await loadPlaces(
    server,
    geoNamesRow({suburb: 'Sallowby', ...offset(spot, 900)}) +
      geoNamesRow({suburb: 'Northern Mc', accuracy: 1, ...spot}),
  );
  expect(await namesAt(spot)).toEqual({
    address: 'Sallowby',
    public_suburb: 'Sallowby',
  });
});

it('a house with no suburb takes one from a later file', async () => {
  const spot = freshSpot();
  await loadPlaces(
    server,
    addressCsv([{number: 6, street: 'Elm Rd', ...spot}]),
  );
  expect((await namesAt(spot)).address).toBe('6 Elm Rd');
  await loadPlaces(server, geoNamesRow({suburb: 'Tarn', ...offset(spot, 900)}));
  expect((await namesAt(spot)).address).toBe('6 Elm Rd, Tarn');
});

it('the house next door outranks a nearer suburb centre', async () => {
  const spot = freshSpot();
  const houses = [0, 2000, 2100].map(northM => ({
    number: northM + 1,
    street: 'Long Rd',
    suburb: 'Pemble',
    ...offset(spot, -northM),
  }));
  await loadPlaces(server, addressCsv(houses));
  await loadPlaces(
    server,
    geoNamesRow({suburb: 'Quill', ...offset(spot, 300)}),
  );
  expect((await namesAt(spot)).public_suburb).toBe('Pemble');
});

it('the nearest house is the nearest in metres, far north and across 180', async () => {
  const around = fc
    .tuple(fc.nat(359), fc.nat(29_000))
    .map(([bearing, mm]) => travel({lat: 78, lng: 180}, bearing, mm / 1000));
  const houses = range(12).map(n => ({
    number: n + 1,
    street: 'Date Line',
    ...travel({lat: 78, lng: 180}, n * 77, 5 + n * 2),
  }));
  await loadPlaces(server, addressCsv(houses));
  await fc.assert(
    fc.asyncProperty(around, async point => {
      const nearest = minBy(houses, house => distanceMetres(house, point));
      expect((await namesAt(point)).address).toBe(
        `${nearest?.number} Date Line`,
      );
    }),
    {numRuns: 30},
  );
});
