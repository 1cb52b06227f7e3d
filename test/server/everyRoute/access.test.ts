import {expect, it} from 'vitest';
import {setScene} from '../../support/scene';
import {serverPerFile} from '../../support/serverPerFile';
import {callRoute, ENDS_SOMETHING, ROUTES, SERVED_ROUTES} from './table';

const {visitor, signUp} = await serverPerFile();
const ROLES = ['owner', 'other', 'stranger', 'signed out'];

let scene = await setScene(signUp);

it('has every route in its table', () => {
  expect(Object.keys(ROUTES).sort()).toEqual([...SERVED_ROUTES].sort());
});

it.each(Object.keys(ROUTES))('%s lets in only those it should', async name => {
  const outcomes = [];
  for (const role of ROLES) {
    const {status} = await callRoute(scene[role] ?? visitor, name, scene);
    outcomes.push(status < 300 ? 'ok' : status);
    if (status < 300 && ENDS_SOMETHING.test(name)) {
      scene = await setScene(signUp);
    }
  }
  expect(outcomes).toEqual(ROUTES[name][0]);
});
