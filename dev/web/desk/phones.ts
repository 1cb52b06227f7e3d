import axios from 'axios';
import {createRef} from 'react';
import type {Me, SignedIn} from '../../../contract/account';
import {neighbourNamed} from '../../demo/neighbours';
import {fetchCredentials} from '../../standIns/identity';
import {LOCATIONS} from '../../town/plan';
import {GOOD_FIX, openPhoneStore} from '../phone/state';

export type DeskPhone = ReturnType<typeof deskPhone>;

function deskPhone(id: string, label: string) {
  const frame = createRef<HTMLIFrameElement>();
  const store = openPhoneStore(id);
  return {
    id,
    label,
    frame,
    store,
    /** The stand-ins inside the frame, once it has started. */
    running: () => frame.current?.contentWindow?.phone,
    restart: () => frame.current?.contentWindow?.location.reload(),
    asItsUser: () => ({
      headers: {Authorization: `Bearer ${store.getState().sessionToken}`},
    }),
  };
}

export const FIRST_PHONE = deskPhone('first', 'First phone');
export const SECOND_PHONE = deskPhone('second', 'Second phone');

/** The width is also in desk.css, which hides all but the first phone's screen. */
export function frameOnlyInWideWindows(): void {
  const narrow = matchMedia('(max-width: 700px)');
  const apply = () => FIRST_PHONE.store.setState({framed: !narrow.matches});
  narrow.addEventListener('change', apply);
  apply();
}

function userOn(phone: DeskPhone): Promise<Me | null> | null {
  return phone.store.getState().sessionToken
    ? axios.get<Me>('/me', phone.asItsUser()).then(
        ({data}) => data,
        () => null,
      )
    : null;
}

/** Unless someone is signed in on it, gives it to a neighbour who isn't on the first. */
export async function signInSecondPhone(): Promise<void> {
  if (await userOn(SECOND_PHONE)) {
    return;
  }
  const first = await userOn(FIRST_PHONE);
  const neighbour = neighbourNamed(
    first?.display_name === 'Tom' ? 'Maya' : 'Tom',
  );
  const {data} = await axios.post<SignedIn>(
    `/auth/${neighbour.provider}`,
    await fetchCredentials(location.origin, neighbour),
  );
  SECOND_PHONE.store.setState({
    sessionToken: data.token,
    fix: {...LOCATIONS.fernlockAvenue, ...GOOD_FIX},
  });
}
