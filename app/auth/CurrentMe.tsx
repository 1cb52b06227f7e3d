import {useMemo, type ReactNode} from 'react';
import type {Me} from '../../contract/account';
import {isPro} from '../../contract/tiers';
import {useNow} from '../services/useNow';
import {MeProvider} from './me';

/** Provides the user as of the latest tick, so that Pro lapses on every screen at once. */
export function CurrentMe({me, children}: {me: Me; children: ReactNode}) {
  const now = useNow();
  const is_pro = me.is_pro && isPro(me.pro_expires_at, now);
  const current = useMemo(() => ({...me, is_pro}), [me, is_pro]);
  return <MeProvider value={current}>{children}</MeProvider>;
}
