import {useMutation} from '@tanstack/react-query';
import {useMe} from '../../auth/me';
import {signOut} from '../../auth/sessionActions';
import {useAppDispatch} from '../../store';

export function useSignOut() {
  const dispatch = useAppDispatch();
  const {auth_provider} = useMe();
  return useMutation({mutationFn: () => dispatch(signOut(auth_provider))});
}
