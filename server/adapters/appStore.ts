import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import type {Store} from '../ports/store';
import {Problem, unavailable} from '../problem';
import {toRenewal, toTransaction} from './appStorePayloads';

interface AppStoreOptions {
  rootCertificate: Buffer;
  bundleId: string;
  appAppleId: number;
  /** Asks Apple whether a certificate has been revoked. */
  onlineChecks: boolean;
}

const {
  INVALID_APP_IDENTIFIER,
  INVALID_ENVIRONMENT,
  RETRYABLE_VERIFICATION_FAILURE,
} = VerificationStatus;

const failedWith = (error: unknown, ...statuses: VerificationStatus[]) =>
  error instanceof VerificationException && statuses.includes(error.status);

function refuse(error: unknown): never {
  if (failedWith(error, RETRYABLE_VERIFICATION_FAILURE)) {
    throw unavailable('The App Store', error);
  }
  throw new Problem('invalid', 'The App Store didn’t sign this for Kerbfind.', {
    cause: error,
  });
}

async function readTransaction(verifier: SignedDataVerifier, signed: string) {
  return toTransaction(await verifier.verifyAndDecodeTransaction(signed));
}

async function readNotification(verifier: SignedDataVerifier, signed: string) {
  const {data = {}} = await verifier.verifyAndDecodeNotification(signed);
  const {signedTransactionInfo, signedRenewalInfo} = data;
  const transaction = signedTransactionInfo
    ? await readTransaction(verifier, signedTransactionInfo)
    : null;
  const renewal = signedRenewalInfo
    ? toRenewal(await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo))
    : undefined;
  return transaction && {transaction, renewal};
}

export function createAppStore(options: AppStoreOptions): Store {
  const verifierFor = (environment: Environment) =>
    new SignedDataVerifier(
      [options.rootCertificate],
      options.onlineChecks,
      environment,
      options.bundleId,
      options.appAppleId,
    );
  const production = verifierFor(Environment.PRODUCTION);
  const sandbox = verifierFor(Environment.SANDBOX);

  // App Review and TestFlight buy in the sandbox, against the live server. A sandbox
  // notification has no app id, which the library checks before the environment.
  function inEitherEnvironment<Result>(
    read: (verifier: SignedDataVerifier, signed: string) => Promise<Result>,
  ) {
    return (signed: string) =>
      read(production, signed).catch((error: unknown) =>
        failedWith(error, INVALID_ENVIRONMENT, INVALID_APP_IDENTIFIER)
          ? read(sandbox, signed).catch(refuse)
          : refuse(error),
      );
  }

  return {
    readTransaction: inEitherEnvironment(readTransaction),
    readNotification: inEitherEnvironment(readNotification),
  };
}
