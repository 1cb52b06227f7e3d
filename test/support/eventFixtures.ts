import {addHours} from 'date-fns/addHours';

/** An event that runs from `start` to `end` hours after `now`. */
export function eventFields(now, {start = 24, end = start + 4, ...fields}) {
  return {
    type: 'garage_sale',
    title: 'Three-family garage sale',
    starts_at: addHours(now, start).toISOString(),
    ends_at: addHours(now, end).toISOString(),
    time_zone: 'Australia/Sydney',
    address: '14 Pemble St, Wrenmoor',
    ...fields,
  };
}

/** Posts an event whose `start` and `end` are hours from the server's present. */
export async function postEvent(host, fields) {
  const {now} = await host.get('/dev/clock');
  return host.post('/events', eventFields(now, fields));
}

export function postRequest(seeker, fields) {
  return seeker.post('/requests', {
    title: 'Small study desk',
    category: 'furniture',
    ...fields,
  });
}

/** A signed-in socket that follows `events` or `requests` around a point. */
export async function follow(user, feed, {lat, lng}) {
  const live = await user.listen();
  live.send({type: `${feed}.subscribe`, lat, lng, radius: 5});
  await live.next(`${feed}.subscribed`);
  return live;
}
