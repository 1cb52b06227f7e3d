import {Eta} from 'eta';

const eta = new Eta();

/** Compiles an Eta template. `<%= it.x %>` escapes; `<%~ it.x %>` is for our own HTML. */
export function template<Data extends object>(
  source: string,
): (data: Data) => string {
  const compiled = eta.compile(source);
  return data => eta.render(compiled, data);
}
