/** Calls the API over HTTP. `get`, `post`… give the body and throw on a refusal; `send` never throws. */
export function createCaller(url, token?) {
  async function send(method, path, body?, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && {'Content-Type': 'application/json'}),
        ...(token && {Authorization: `Bearer ${token}`}),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answersJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: answersJson ? JSON.parse(bytes.toString()) : undefined,
    };
  }

  const succeed = method => async (path, body?, headers?) => {
    const answer = await send(method, path, body, headers);
    if (answer.status >= 300) {
      throw new Error(`${method} ${path}: ${answer.status} ${answer.bytes}`);
    }
    return answer.body;
  };

  const get = (path, query?) =>
    succeed('GET')(query ? `${path}?${new URLSearchParams(query)}` : path);

  /** Every entry of a paged list, which the end of its path names. */
  async function getAll(path, query?) {
    const entries = [];
    let cursor = '';
    do {
      const page = await get(path, {...query, cursor});
      entries.push(...page[path.split('/').at(-1)]);
      cursor = page.next_cursor;
    } while (cursor);
    return entries;
  }

  return {
    send,
    get,
    getAll,
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
  };
}
