import {api} from '../../services/api/client';
import {hasCode} from '../../services/api/errors';
import type {PostDraft} from './PostDraft';

/**
 * Creates a post once, however often it is tried. If an earlier try got through
 * unseen, the server answers with that one, so later changes follow as an edit.
 */
export async function createPost<Saved extends {id: string}>(
  path: string,
  body: object,
  draft: PostDraft,
): Promise<Saved> {
  const {key, earlier} = draft.noteTry(body);
  try {
    const saved = await api.post<Saved>(path, body, key);
    return earlier === 'different'
      ? await api.patch<Saved>(`${path}/${saved.id}`, body)
      : saved;
  } catch (error) {
    if (earlier === 'nothing' || !hasCode(error, 'not_found', 'wrong_state')) {
      throw error;
    }
    // What got through has since ended or been deleted.
    draft.forgetTries();
    return createPost(path, body, draft);
  }
}
