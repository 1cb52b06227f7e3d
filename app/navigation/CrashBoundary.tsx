import type {ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {EmptyState, Screen} from '../ui';
import {navigationRef} from './targets';

function Crashed({resetErrorBoundary}: FallbackProps) {
  const canGoBack = navigationRef.isReady() && navigationRef.canGoBack();
  function recover() {
    if (canGoBack) {
      navigationRef.goBack();
    }
    resetErrorBoundary();
  }
  return (
    <Screen plain>
      <EmptyState
        icon="construct-outline"
        title="Something broke"
        message="Sorry about that. Your posts and drafts are safe."
        action={{label: canGoBack ? 'Go back' : 'Try again', onPress: recover}}
      />
    </Screen>
  );
}

/** Turns a crash into a way back. */
export function CrashBoundary({children}: {children: ReactNode}) {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}

/** A navigator's `screenLayout`, so that one screen's crash spares the others. */
export const guardScreen = ({children}: {children: ReactNode}) => (
  <CrashBoundary>{children}</CrashBoundary>
);
