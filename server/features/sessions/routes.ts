import {authProviderSchema, credentialsSchema} from '../../../contract/account';
import {route, signInRoute} from '../../http/route';
import {parse} from '../../parse';
import {deleteSession} from './queries';
import {signIn} from './service';

export const routes = [
  ...authProviderSchema.options.map(provider =>
    signInRoute(`/auth/${provider}`, (work, {body}) =>
      signIn(work, provider, parse(credentialsSchema, body)),
    ),
  ),
  route('post', '/auth/sign-out', ({db, viewer}) =>
    deleteSession(db, viewer.sessionId),
  ),
];
