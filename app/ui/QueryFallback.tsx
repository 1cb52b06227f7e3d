import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {explain} from '../services/api/errors';
import {EmptyState} from './EmptyState';
import {Skeleton} from './Skeleton';

interface Props {
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & {
    refetch(): unknown;
  };
  skeleton?: ReactNode;
}

/** What a screen shows while its query has no data: loading, offline or failed. */
export function QueryFallback({query, skeleton = <Skeleton />}: Props) {
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="amber"
        title="You’re offline"
        message="This will load by itself when you’re back online."
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="That didn’t load"
        message={explain(query.error)}
        action={{label: 'Retry', onPress: () => query.refetch()}}
      />
    );
  }
  return skeleton;
}
