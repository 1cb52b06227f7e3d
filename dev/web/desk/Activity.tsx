import {TZDate} from '@date-fns/tz';
import {format} from 'date-fns/format';
import {useStore} from 'zustand';
import {describeOpenedUrl, SETTINGS_URL} from '../phone/describeOpenedUrl';
import type {PhoneState} from '../phone/state';
import {Card} from './controls';
import type {DeskPhone} from './phones';

const MOST_SHOWN = 8;

const latest = <Entry,>(entries: Entry[]) =>
  entries.slice(-MOST_SHOWN).reverse();

function timesOf({startsAt, endsAt, timeZone}: PhoneState['calendar'][number]) {
  const start = format(new TZDate(startsAt, timeZone), 'EEE d MMM, h:mm aaa');
  return `${start} – ${format(new TZDate(endsAt, timeZone), 'h:mm aaa')}`;
}

/** What the app has put on the phone outside itself. */
export function Activity({phone}: {phone: DeskPhone}) {
  const {notifications, calendar, openedUrls, shares} = useStore(phone.store);
  const pages = openedUrls.filter(url => url !== SETTINGS_URL);

  return (
    <>
      <Card title="Notifications">
        {notifications.length === 0 && <p className="row">None yet.</p>}
        {latest(notifications).map((message, index) => (
          <button
            key={index}
            className="entry"
            onClick={() => phone.running()?.notifications.tap(message)}>
            <strong>{message.title}</strong> {message.body}
          </button>
        ))}
      </Card>

      <Card title="Calendar">
        {calendar.length === 0 && <p className="row">Nothing added yet.</p>}
        {latest(calendar).map((entry, index) => (
          <p key={index} className="entry">
            <strong>{entry.title}</strong> {timesOf(entry)}
            <br />
            {entry.location}
          </p>
        ))}
      </Card>

      {pages.length + shares.length > 0 && (
        <Card title="Links">
          {latest(shares).map(({title, url}, index) => (
            <button
              key={index}
              className="entry"
              onClick={() => phone.running()?.services.links.receive(url)}>
              <strong>Shared: {title}</strong> Open the link in the app
            </button>
          ))}
          {latest(pages).map((url, index) => (
            <a key={index} className="entry" href={url} target="_blank">
              <strong>{describeOpenedUrl(url).title}</strong> {url}
            </a>
          ))}
        </Card>
      )}
    </>
  );
}
