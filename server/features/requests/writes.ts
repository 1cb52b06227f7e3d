import sql, {type Sql} from 'sql-template-tag';
import type {RequestOutcome} from '../../../contract/requests';
import type {Call, Work} from '../../context';
import type {RequestColumns} from './queries';

const COLUMNS = sql`
  title, match_words, category, note, lat, lng, public_lat, public_lng, approx_address`;

function valuesOf(request: RequestColumns): Sql {
  return sql`
    ${request.title}, ${request.match_words}, ${request.category}, ${request.note},
    ${request.lat}, ${request.lng}, ${request.public_lat}, ${request.public_lng},
    ${request.approx_address}`;
}

export async function insertRequest(
  {db, viewer, now}: Call,
  request: RequestColumns,
) {
  await db.run(sql`
    insert into requests (id, owner_id, created_at, ${COLUMNS})
    values (${request.id}, ${viewer.id}, ${now}, ${valuesOf(request)})`);
}

export async function updateRequest({db}: Work, request: RequestColumns) {
  await db.run(sql`
    update requests set (${COLUMNS}) = (${valuesOf(request)})
    where id = ${request.id}`);
}

export async function markEnded(
  {db}: Work,
  id: string,
  outcome: RequestOutcome,
) {
  await db.run(sql`update requests set status = ${outcome} where id = ${id}`);
}

export async function markDeleted({db}: Work, id: string) {
  await db.run(sql`update requests set deleted = true where id = ${id}`);
}
