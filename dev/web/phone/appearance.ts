import type {PhoneStore} from './state';

const DARK = '(prefers-color-scheme: dark)';
const realMatchMedia = window.matchMedia.bind(window);
const computer = realMatchMedia(DARK);
/** A query that never changes by itself, to answer in the real one's place. */
const standIn = realMatchMedia('all');

// react-native-web asks once, as it loads.
window.matchMedia = query => (query === DARK ? standIn : realMatchMedia(query));

/** Makes the phone light or dark by its own setting, or else by the computer's. */
export function followAppearance(store: PhoneStore): void {
  const {style} = document.documentElement;

  function apply() {
    const {appearance} = store.getState();
    const matches =
      appearance === 'auto' ? computer.matches : appearance === 'dark';
    const scheme = matches ? 'dark' : 'light';
    if (style.colorScheme !== scheme) {
      style.colorScheme = scheme;
      Object.defineProperty(standIn, 'matches', {
        value: matches,
        configurable: true,
      });
      standIn.dispatchEvent(new MediaQueryListEvent('change', {matches}));
    }
  }

  computer.addEventListener('change', apply);
  store.subscribe(apply);
  apply();
}
