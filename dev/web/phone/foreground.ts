import {PERMISSION_NAMES, type PhoneStore} from './state';

/** React Native's `AppState` follows the page's visibility. */
export function setInFront(inFront: boolean): void {
  if (inFront) {
    Reflect.deleteProperty(document, 'visibilityState');
  } else {
    Object.defineProperty(document, 'visibilityState', {
      value: 'hidden',
      configurable: true,
    });
  }
  document.dispatchEvent(new Event('visibilitychange'));
}

export function leaveAndReturn(): void {
  setInFront(false);
  setInFront(true);
}

/** Only Settings can change an answer, so the app has been away when one changes. */
export function returnFromSettingsOnChange(store: PhoneStore): void {
  store.subscribe(({permissions}, {permissions: before}) => {
    const changed = PERMISSION_NAMES.some(
      name => before[name] !== 'unasked' && before[name] !== permissions[name],
    );
    if (changed) {
      leaveAndReturn();
    }
  });
}
