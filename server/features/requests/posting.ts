import {
  newRequestSchema,
  type NewRequest,
  type RequestChanges,
  type RequestOutcome,
  type WantedRequest,
} from '../../../contract/requests';
import {inTransaction, type Call} from '../../context';
import {parse} from '../../parse';
import {Problem} from '../../problem';
import {lockOwnPost, requireOwnPost} from '../posts/access';
import {areaOf} from '../posts/place';
import {createPost} from '../posts/posting';
import {insertPost, updatePost} from '../posts/queries';
import {matchWords} from './matchWords';
import type {RequestRow} from './queries';
import {getRequest, requireVisibleRequest} from './reading';

const refTo = (id: string) => ({type: 'request', id}) as const;

async function columnsOf({db}: Call, request: NewRequest) {
  return {
    ...request,
    ...(await areaOf(db, request)),
    match_words: matchWords(request.title),
  };
}

async function lockOwnRequest(tx: Call, id: string): Promise<RequestRow> {
  await lockOwnPost(tx, refTo(id));
  return requireVisibleRequest(tx, id);
}

function requireOpen({status}: RequestRow) {
  if (status !== 'open') {
    throw new Problem('wrong_state', `This request is already ${status}.`);
  }
}

export async function createRequest(
  call: Call,
  request: NewRequest,
): Promise<WantedRequest> {
  const id = await createPost(call, async (tx, newId) =>
    insertPost(tx, refTo(newId), await columnsOf(tx, request)),
  );
  return getRequest(call, id);
}

export function changeRequest(
  call: Call,
  id: string,
  changes: RequestChanges,
): Promise<WantedRequest> {
  return inTransaction(call, async tx => {
    const request = await lockOwnRequest(tx, id);
    requireOpen(request);
    const edited = parse(newRequestSchema, {...request, ...changes});
    await updatePost(tx.db, refTo(id), await columnsOf(tx, edited));
    return getRequest(tx, id);
  });
}

/** A repeat changes nothing, so that a retry is safe. */
export function endRequest(
  call: Call,
  id: string,
  outcome: RequestOutcome,
): Promise<WantedRequest> {
  return inTransaction(call, async tx => {
    const request = await lockOwnRequest(tx, id);
    if (request.status !== outcome) {
      requireOpen(request);
      await updatePost(tx.db, refTo(id), {status: outcome});
    }
    return getRequest(tx, id);
  });
}

export async function deleteRequest(call: Call, id: string): Promise<void> {
  await requireOwnPost(call, refTo(id));
  await updatePost(call.db, refTo(id), {deleted: true});
}
