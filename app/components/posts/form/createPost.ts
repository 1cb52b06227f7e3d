import {api} from '../../../services/api/client';
import {hasCode} from '../../../services/api/errors';
import type {PostDraft} from './PostDraft';

export interface Submission {
  body: object;
  /** The draft was submitted before, maybe days ago or with other values. */
  resent: boolean;
}

/**
 * Creates a post once, however often it is tried. If an earlier submission got
 * through unseen, the server answers with that one, so this one follows as an edit.
 */
export async function createPost<Saved extends {id: string}>(
  path: string,
  {body, resent}: Submission,
  draft: PostDraft,
): Promise<Saved> {
  try {
    const saved = await api.post<Saved>(path, body, draft.noteTry());
    return resent ? await api.patch<Saved>(`${path}/${saved.id}`, body) : saved;
  } catch (error) {
    if (!resent || !hasCode(error, 'not_found', 'wrong_state')) {
      throw error;
    }
    // What got through has since ended or been deleted.
    draft.forgetTries();
    return createPost(path, {body, resent: false}, draft);
  }
}
