import type {AuthProvider} from '../../contract/account';
import type {Clock} from './clock';
import type {IdentityVerifier} from './identity';
import type {PhotoStore} from './photoStore';
import type {PushSender} from './pushSender';
import type {Store} from './store';

/** All that the server needs from outside but PostgreSQL. An entry point hands it in. */
export interface Adapters {
  clock: Clock;
  identity: Record<AuthProvider, IdentityVerifier>;
  photoStore: PhotoStore;
  pushSender: PushSender;
  store: Store;
}
