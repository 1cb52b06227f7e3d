import {randomUUID} from 'node:crypto';
import {settleJobs} from '../../dev/server/settle';
import {createCaller} from './caller';
import {itemFields, photoForm, plainImage} from './fixtures';
import {openLiveSocket} from './liveSocket';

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

    return {
      ...caller,
      id: user.id,
      name,
      subject,
      token,
      pushToken,
      postItem: fields => caller.post('/items', itemFields(fields)),
      async uploadPhoto(bytes?) {
        const photo = bytes ?? (await plainImage().jpeg().toBuffer());
        return caller.post('/photos', photoForm(photo));
      },
      /** A signed-in socket, subscribed around `point` if one is given. */
      async listen(point?, filters?) {
        const live = await openLiveSocket(server.url);
        live.send({type: 'auth', token});
        await live.next('ready');
        if (point) {
          const {lat, lng} = point;
          live.send({type: 'subscribe', lat, lng, radius: 5, ...filters});
          await live.next('subscribed');
        }
        return live;
      },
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
    passHours: hours =>
      visitor.post('/dev/clock', {advance_seconds: hours * 3600}),
  };
}
