import type {Me, ProfileChanges} from '../../../contract/account';
import {snapToGrid} from '../../../contract/privacyGrid';
import {inTransaction, type Call} from '../../context';
import {followHome} from '../alerts/service';
import {setPhotos} from '../photos/attachments';
import {suburbAt} from '../places/lookup';
import {homeOf, lockViewer, readViewer, saveProfile} from './queries';
import {meView} from './views';

export async function getMe(call: Call): Promise<Me> {
  return meView(await readViewer(call), call.now);
}

export function changeProfile(
  call: Call,
  changes: ProfileChanges,
): Promise<Me> {
  return inTransaction(call, async tx => {
    const user = {...(await lockViewer(tx)), ...changes};
    if (changes.avatar_photo_id !== undefined) {
      const chosen = changes.avatar_photo_id ? [changes.avatar_photo_id] : [];
      const parent = {type: 'user', id: user.id} as const;
      user.avatar_photo_id = await setPhotos(tx, parent, chosen);
    }
    if (changes.home_lat !== undefined) {
      const home = homeOf(user);
      user.home_suburb = home ? await suburbAt(tx.db, snapToGrid(home)) : '';
      await followHome(tx, user);
    }
    await saveProfile(tx.db, user);
    return meView(user, tx.now);
  });
}
