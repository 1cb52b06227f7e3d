import type {NewReport} from '../../../contract/safety';
import {inTransaction, type Call} from '../../context';
import {reportGone} from '../items/freshness';
import {lockViewer} from '../users/queries';
import {requireAuthor} from './authors';
import {saveReport} from './queries';
import {reportView} from './views';

/** Once per person and record: a repeat answers with the first report. */
export async function report(call: Call, input: NewReport): Promise<NewReport> {
  if (input.reason === 'already_gone') {
    await reportGone(call, input.target_id);
    return input;
  }
  return inTransaction(call, async tx => {
    await lockViewer(tx);
    const {userId} = await requireAuthor(tx, input);
    return reportView(await saveReport(tx, input, userId));
  });
}
