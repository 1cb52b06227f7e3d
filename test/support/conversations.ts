/** Opens the asker's thread about a post, and writes in it if there is a `body`. */
export async function ask(asker, post, body?, parent_type = 'item') {
  const thread = await asker.post('/threads', {
    parent_type,
    parent_id: post.id,
  });
  const path = `/threads/${thread.id}`;
  if (body) {
    await asker.post(`${path}/messages`, {body});
  }
  return {...thread, path};
}

export function say(sender, thread, body) {
  return sender.post(`${thread.path}/messages`, {body});
}

/** The latest page of a thread as one person sees it, oldest first. */
export async function messagesIn(thread, reader) {
  return (await reader.get(`${thread.path}/messages`)).messages.reverse();
}
