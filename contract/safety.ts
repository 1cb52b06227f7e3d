import {z} from 'zod';
import {idSchema, type Timestamp} from './fields';
import {postTypeSchema, type Person} from './posts';

/** What can be reported, or have its author blocked (`POST /blocks`). */
export const safetyTargetSchema = z.object({
  target_type: z.enum([...postTypeSchema.options, 'comment', 'thread']),
  target_id: idSchema,
});
export type SafetyTarget = z.output<typeof safetyTargetSchema>;

const reportReasonSchema = z.enum(
  ['spam', 'unsafe', 'inappropriate', 'already_gone'],
  'Choose a reason.',
);
export type ReportReason = z.output<typeof reportReasonSchema>;

export const newReportSchema = safetyTargetSchema
  .extend({reason: reportReasonSchema})
  .refine(
    report => report.reason !== 'already_gone' || report.target_type === 'item',
    {path: ['reason'], error: 'Only an item can be reported as gone.'},
  );
export type NewReport = z.output<typeof newReportSchema>;

export interface Report extends NewReport {
  id: string;
  created_at: Timestamp;
}

export interface Block {
  id: string;
  person: Person | null;
  /** Set for a block of "Anonymous", which covers that one post. */
  post_title: string | null;
  created_at: Timestamp;
}
