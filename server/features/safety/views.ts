import type {Block, Report} from '../../../contract/safety';
import {personView} from '../users/views';
import type {BlockRow, ReportRow} from './queries';

export function reportView(row: ReportRow): Report {
  const {id, target_type, target_id, reason} = row;
  return {
    id,
    target_type,
    target_id,
    reason,
    created_at: row.created_at.toISOString(),
  };
}

export function blockView(row: BlockRow): Block {
  return {
    id: row.id,
    person: personView(row, {anonymous: row.post_id !== null}),
    post_title: row.post_title,
    created_at: row.created_at.toISOString(),
  };
}
