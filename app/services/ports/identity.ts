import type {AuthProvider, Credentials} from '../../../contract/account';

interface ProviderSignIn {
  credentials: Credentials;
  /** The given name, to suggest in Profile setup. Apple tells it only once. */
  name: string | null;
}

export interface IdentityProvider {
  /** Resolves null when the user cancels. */
  signIn(): Promise<ProviderSignIn | null>;
  /** Makes the provider's library forget the user. */
  signOut?(): Promise<void>;
  /** Withdraws Kerbfind's access, when the account is deleted. */
  revoke?(): Promise<void>;
}

export type Identity = Record<AuthProvider, IdentityProvider>;
