import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import {uniqBy} from 'es-toolkit';
import {useMemo} from 'react';
import type {Page} from '../../../contract/fields';
import type {RemovedPost} from '../../../contract/postFeeds';
import {api, type Query} from '../../services/api/client';
import {pagesFrom} from '../../services/api/paging';
import {patchQuery, storeAnswer} from '../../services/api/patchQuery';
import {useWatchPost} from '../posts/useWatchPost';

/**
 * The queries of events or of requests. A changed post is written into every list,
 * in no order, so each list says which posts belong in it and sorts them itself.
 */
export function createPostCache<
  Plural extends string,
  Post extends {id: string; status: string},
>(plural: Plural) {
  type List = InfiniteData<Page<'posts', Post>, string>;
  const lists = [plural, 'list'];
  const keyOf = (id: string) => [plural, 'one', id];
  const postsOf = (list?: Pick<List, 'pages'>) =>
    list?.pages.flatMap(page => page.posts) ?? [];
  const isPresent = (post: Post | RemovedPost): post is Post =>
    post.status !== 'removed';

  function known(client: QueryClient): Post[] {
    return client
      .getQueriesData<List>({queryKey: lists})
      .flatMap(([, list]) => postsOf(list));
  }

  function withChange(list: List, post: Post | RemovedPost): List {
    const pages = list.pages.map((page, index) => ({
      ...page,
      posts: page.posts
        .filter(({id}) => id !== post.id)
        .concat(index === 0 && isPresent(post) ? [post] : []),
    }));
    return {...list, pages};
  }

  function useList(
    path: string,
    search: Query,
    belongs: (post: Post) => boolean,
  ) {
    const client = useQueryClient();
    const paging = pagesFrom<Page<Plural, Post>>(path, search);
    const query = useInfiniteQuery({
      ...paging,
      queryKey: [...lists, path, search],
      async queryFn(context): Promise<List['pages'][0]> {
        const page = await paging.queryFn(context);
        return {posts: page[plural], next_cursor: page.next_cursor};
      },
      // So a new filter or position answers at once, and offline too.
      placeholderData() {
        const posts = known(client).filter(belongs);
        return posts.length > 0
          ? {pages: [{posts, next_cursor: null}], pageParams: ['']}
          : undefined;
      },
      meta: {persist: true},
    });
    const {data} = query;
    const posts = useMemo(
      () => uniqBy(postsOf(data), ({id}) => id).filter(belongs),
      [data, belongs],
    );
    return {query, posts};
  }

  function useOne(id: string) {
    const client = useQueryClient();
    return useQuery<Post>({
      queryKey: keyOf(id),
      queryFn: ({signal}) => api.get(`/${plural}/${id}`, {}, signal),
      initialData: () => known(client).find(post => post.id === id),
      enabled: useWatchPost(id),
      meta: {persist: true},
    });
  }

  function useStore() {
    const client = useQueryClient();
    return (post: Post | RemovedPost) => {
      for (const [key] of client.getQueriesData({queryKey: lists})) {
        patchQuery<List>(client, key, list => withChange(list, post));
      }
      const queryKey = keyOf(post.id);
      if (isPresent(post)) {
        storeAnswer(client, queryKey, post);
      } else {
        void client.invalidateQueries({queryKey});
      }
    };
  }

  return {useList, useOne, useStore};
}
