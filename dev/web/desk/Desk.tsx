import {useState} from 'react';
import type {Clock} from '../../../app/services/ports/clock';
import logoUrl from '../logo.svg';
import {Activity} from './Activity';
import {Segments} from './controls';
import {useLayout} from './layout';
import {PhoneControls} from './PhoneControls';
import {FIRST_PHONE, SECOND_PHONE} from './phones';
import {StoreControls} from './StoreControls';
import {TownControls} from './TownControls';

export function Desk({clock}: {clock: Clock}) {
  const {twoPhones, size} = useLayout();
  const [touched, setTouched] = useState(FIRST_PHONE);
  const phones = twoPhones ? [FIRST_PHONE, SECOND_PHONE] : [FIRST_PHONE];
  const current = twoPhones ? touched : FIRST_PHONE;

  return (
    <div className="desk" data-phones={phones.length} data-size={size}>
      <div className="panels">
        <aside className="panel" aria-label="Preview">
          <header>
            <h1>
              <img src={logoUrl} alt="" /> Kerbfind
            </h1>
            <p>
              The iPhone app’s real screens, on the real server, in the made-up
              town of Wrenmoor.
            </p>
            <p>
              Sign in as <b>Maya</b>, switch on the second phone, and post
              something.
            </p>
          </header>
          <TownControls clock={clock} />
        </aside>

        <aside className="panel phone-panel" aria-label="Phone controls">
          {twoPhones && (
            <Segments
              label="Phone to control"
              options={phones.map(phone => [phone.label, phone])}
              value={current}
              onChange={setTouched}
            />
          )}
          <PhoneControls phone={current} />
          <StoreControls phone={current} />
          <Activity phone={current} />
        </aside>
      </div>

      <main className="stage">
        {phones.map(phone => (
          <div
            key={phone.id}
            className="place"
            data-current={phone === current}>
            <div className="handset">
              <iframe
                ref={phone.frame}
                title={phone.label}
                src={`phone.html?id=${phone.id}`}
                onLoad={({currentTarget}) =>
                  currentTarget.contentWindow?.addEventListener(
                    'pointerdown',
                    () => setTouched(phone),
                    {capture: true},
                  )
                }
              />
            </div>
          </div>
        ))}
      </main>
    </div>
  );
}
