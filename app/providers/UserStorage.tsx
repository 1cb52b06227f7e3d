import {useEffect, useState, type ReactNode} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {Splash} from '../auth/Splash';
import {UserStoreProvider} from '../services/storage/hooks';
import {UserStore} from '../services/storage/UserStore';
import {useServices} from '../services/useServices';
import {showToast} from '../ui';

const warn = () =>
  showToast(
    'Your draft couldn’t be saved. Is this phone’s storage full?',
    'error',
  );

/** Shows its children once the user's drafts have loaded. */
export function UserStorage({
  userId,
  children,
}: {
  userId: string;
  children: ReactNode;
}) {
  const {storage} = useServices();
  const {showBoundary} = useErrorBoundary();
  const [store, setStore] = useState<UserStore>();
  useEffect(() => {
    void UserStore.load(storage, userId, warn).then(setStore, showBoundary);
  }, [storage, userId, showBoundary]);
  useEffect(() => store?.open(), [store]);
  return store ? (
    <UserStoreProvider value={store}>{children}</UserStoreProvider>
  ) : (
    <Splash />
  );
}
