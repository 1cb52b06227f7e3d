import {randomUUID} from 'node:crypto';
import {settleJobs} from '../../dev/server/settle';
import {createCaller} from './caller';
import {eventFields, itemFields, photoForm, plainImage} from './fixtures';
import {openLiveSocket} from './liveSocket';

const around = ({lat, lng}) => ({lat, lng, radius: 5});

/** Drives a dev server as its users do, over HTTP and sockets. */
export function neighbourhoodOn(server) {
  const {db} = server.context;
  const visitor = createCaller(server.url);

  async function signUp(
    name,
    {provider = 'apple', subject = randomUUID()} = {},
  ) {
    const credentials = await visitor.post('/dev/identity', {
      provider,
      subject,
    });
    const {token, user} = await visitor.post(`/auth/${provider}`, credentials);
    const caller = createCaller(server.url, token);
    const pushToken = randomUUID();
    await caller.patch('/me', {display_name: name});
    await caller.put('/me/push-token', {token: pushToken});

    /** A signed-in socket, once it has the answer to any frame that it was to send. */
    async function connect(frame?, answer?) {
      const live = await openLiveSocket(server.url);
      live.send({type: 'auth', token});
      await live.next('ready');
      if (frame) {
        live.send(frame);
        await live.next(answer);
      }
      return live;
    }

    return {
      ...caller,
      id: user.id,
      name,
      subject,
      token,
      pushToken,
      postItem: fields => caller.post('/items', itemFields(fields)),
      postEvent: fields =>
        caller.post('/events', eventFields(server.clock.now(), fields)),
      postRequest: fields =>
        caller.post('/requests', {
          title: 'Small study desk',
          category: 'furniture',
          ...fields,
        }),
      async uploadPhoto(bytes?) {
        const photo = bytes ?? (await plainImage().jpeg().toBuffer());
        return caller.post('/photos', photoForm(photo));
      },
      /** A socket that follows the items around `point`, if one is given. */
      listen: (point?, filters?) =>
        connect(
          point && {type: 'subscribe', ...around(point), ...filters},
          'subscribed',
        ),
      /** A socket that follows `events` or `requests`. */
      follow: (feed, point) =>
        connect(
          {type: `${feed}.subscribe`, ...around(point)},
          `${feed}.subscribed`,
        ),
      /** A socket that has a post on screen. */
      watch: ({id}) => connect({type: 'post.watch', id}, 'post.watching'),
      /** All that this phone has been sent, once the queue is idle. */
      async pushes() {
        await settleJobs(db);
        return server.pushRecorder.pushes.filter(
          push => push.token === pushToken,
        );
      },
    };
  }

  return {
    server,
    db,
    visitor,
    signUp,
    signUpAll: (...names) => Promise.all(names.map(name => signUp(name))),
    passHours: hours =>
      visitor.post('/dev/clock', {advance_seconds: hours * 3600}),
  };
}
