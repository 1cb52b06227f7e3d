/** Spread into `infiniteQueryOptions` for any list of the API. The first cursor is empty. */
export const BY_CURSOR = {
  initialPageParam: '',
  getNextPageParam: (page: {next_cursor: string | null}) => page.next_cursor,
};
