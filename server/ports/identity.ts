import type {Credentials} from '../../contract/account';

export interface VerifiedIdentity {
  /** The provider's lasting id for the person. */
  subject: string;
  revocationToken?: string;
}

export interface IdentityVerifier {
  verify(credentials: Credentials, now: Date): Promise<VerifiedIdentity>;
  revoke?(revocationToken: string): Promise<void>;
}
