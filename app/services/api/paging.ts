import type {
  QueryFunctionContext,
  QueryKey,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {api, type Query} from './client';

/** Spread into an infinite query, to fetch any list of the API. The first cursor is empty. */
export function pagesFrom<Answer>(path: string, query?: Query) {
  return {
    initialPageParam: '',
    getNextPageParam: (page: {next_cursor: string | null}) => page.next_cursor,
    queryFn: ({pageParam, signal}: QueryFunctionContext<QueryKey, string>) =>
      api.get<Answer>(path, {...query, cursor: pageParam}, signal),
  };
}

/** Fetches the next page, if there is one and nothing else is being fetched. */
export function loadMore(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage) {
    void query.fetchNextPage({cancelRefetch: false});
  }
}
