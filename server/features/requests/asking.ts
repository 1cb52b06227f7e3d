import {snapToGrid} from '../../../contract/privacyGrid';
import type {
  NewRequest,
  RequestChanges,
  RequestOutcome,
  WantedRequest,
} from '../../../contract/requests';
import {inTransaction, type Call} from '../../context';
import {createOnce} from '../../db/idempotency';
import {notFound, Problem} from '../../problem';
import {suburbAt} from '../places/lookup';
import {requireOwnPost} from '../posts/access';
import {POSTING_ALLOWANCE} from '../posts/postingLimit';
import {requireAllowance} from '../users/allowance';
import {matchWords} from './matchWords';
import {lockRequest, type RequestColumns, type RequestRow} from './queries';
import {getRequest} from './reading';
import {insertRequest, markDeleted, markEnded, updateRequest} from './writes';

async function columnsOf(
  {db}: Call,
  id: string,
  request: NewRequest,
): Promise<RequestColumns> {
  const publicPoint = snapToGrid(request);
  return {
    ...request,
    id,
    match_words: matchWords(request.title),
    public_lat: publicPoint.lat,
    public_lng: publicPoint.lng,
    approx_address: await suburbAt(db, publicPoint),
  };
}

async function lockOwnRequest(tx: Call, id: string): Promise<RequestRow> {
  await requireOwnPost(tx, {type: 'request', id});
  const request = await lockRequest(tx, id);
  if (!request) {
    throw notFound('request');
  }
  return request;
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
  const id = await createOnce(call, async (tx, newId) => {
    await requireAllowance(tx, POSTING_ALLOWANCE);
    await insertRequest(tx, await columnsOf(tx, newId, request));
  });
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
    await updateRequest(tx, await columnsOf(tx, id, {...request, ...changes}));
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
      await markEnded(tx, id, outcome);
    }
    return getRequest(tx, id);
  });
}

export async function deleteRequest(call: Call, id: string): Promise<void> {
  await requireOwnPost(call, {type: 'request', id});
  await markDeleted(call, id);
}
