import type {Context} from '../context';
import type {ChangeFeed} from './changeFeed';

/** State that a server makes once, when it is first needed, such as a cache. */
export function perProcess<Scope extends Context, State>(
  create: (scope: Scope) => State,
): (scope: Scope) => State {
  const states = new WeakMap<ChangeFeed, State>();
  return scope => {
    const state = states.get(scope.changes) ?? create(scope);
    states.set(scope.changes, state);
    return state;
  };
}
