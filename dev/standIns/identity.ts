import axios from 'axios';
import {nanoid} from 'nanoid/non-secure';
import type {
  Identity,
  IdentityProvider,
} from '../../app/services/ports/identity';
import type {AuthProvider, Credentials} from '../../contract/account';
import {TEST_NEIGHBOURS} from '../demo/neighbours';
import type {Sheets} from './sheets';

const PROVIDER_NAMES = {apple: 'Apple', google: 'Google'};

/** A token that the development server signs, and its real verifier then checks. */
export async function fetchCredentials(
  serverUrl: string,
  {provider, subject}: {provider: AuthProvider; subject: string},
): Promise<Credentials> {
  const url = `${serverUrl}/dev/identity`;
  return (await axios.post<Credentials>(url, {provider, subject})).data;
}

export function createStandInIdentity(options: {
  serverUrl: string;
  sheets: Sheets;
}): Identity {
  const {serverUrl, sheets} = options;

  const standInFor = (provider: AuthProvider): IdentityProvider => ({
    async signIn() {
      const account = await sheets.choose<{
        subject: string;
        name: string | null;
      }>(
        {
          title: `Sign in with ${PROVIDER_NAMES[provider]}`,
          message: 'Choose a test neighbour. No real account is used.',
        },
        [
          ...TEST_NEIGHBOURS.filter(one => one.provider === provider).map(
            neighbour => ({
              value: neighbour,
              label: neighbour.name,
              detail: neighbour.about,
              pictureUrl: `${serverUrl}/dev/pictures/${neighbour.name}`,
            }),
          ),
          {
            value: {subject: nanoid(), name: null},
            label: 'New neighbour',
            detail: 'Start with an empty account',
          },
        ],
      );
      return (
        account && {
          name: account.name,
          credentials: await fetchCredentials(serverUrl, {
            ...account,
            provider,
          }),
        }
      );
    },
  });

  return {apple: standInFor('apple'), google: standInFor('google')};
}
