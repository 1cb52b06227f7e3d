import type {PushPermission} from '../../../app/services/ports/push';
import type {Sheets} from '../../standIns/sheets';
import type {PermissionName, PhoneStore} from './state';

const WISHES: Record<PermissionName, string> = {
  location: 'use your location',
  photos: 'use your camera and photos',
  calendar: 'add to your calendar',
  notifications: 'send you notifications',
};

/** Asks the first time, and resolves whether it is allowed. */
export type RequestPermission = (name: PermissionName) => Promise<boolean>;

export function setPermission(
  store: PhoneStore,
  name: PermissionName,
  value: PushPermission,
): void {
  store.setState(({permissions}) => ({
    permissions: {...permissions, [name]: value},
  }));
}

export function createPermissionPrompt(
  store: PhoneStore,
  sheets: Sheets,
): RequestPermission {
  const asking: Partial<Record<PermissionName, Promise<void>>> = {};

  async function ask(name: PermissionName) {
    const allowed = await sheets.choose(
      {title: 'Permission', message: `Kerbfind would like to ${WISHES[name]}.`},
      [
        {value: true, label: 'Allow'},
        {value: false, label: 'Don’t allow'},
      ],
    );
    setPermission(store, name, allowed ? 'granted' : 'denied');
    delete asking[name];
  }

  return async name => {
    if (store.getState().permissions[name] === 'unasked') {
      await (asking[name] ??= ask(name));
    }
    return store.getState().permissions[name] === 'granted';
  };
}
