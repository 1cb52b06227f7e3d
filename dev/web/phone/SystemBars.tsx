import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import {useStore} from 'zustand';
import {useClockTime} from '../useClockTime';
import type {Phone} from './createPhone';

/** The status bar, the island and the home bar. */
export function SystemBars({phone}: {phone: Phone}) {
  const {framed, airplaneMode} = useStore(phone.store);
  const time = useClockTime(phone.services.clock, 'h:mm');
  const signals = airplaneMode
    ? (['airplane'] as const)
    : (['cellular', 'wifi'] as const);

  return (
    framed && (
      <div className="system-bars" aria-hidden>
        <div className="status-bar">
          <span className="status-time" data-time={time} />
          <span className="island" />
          <span className="status-icons">
            {signals.map(name => (
              <Ionicons key={name} name={name} size={17} color="currentColor" />
            ))}
            <span className="battery" />
          </span>
        </div>
        <span className="home-bar" />
      </div>
    )
  );
}
