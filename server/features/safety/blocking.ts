import type {Page} from '../../../contract/fields';
import type {Block, SafetyTarget} from '../../../contract/safety';
import {inTransaction, type Call} from '../../context';
import {notFound, Problem} from '../../problem';
import {endHandover} from '../reservations/parting';
import {lockViewer} from '../users/queries';
import {requireAuthor} from './authors';
import {
  deleteBlock,
  findBlocksPage,
  findThreadsWith,
  saveBlock,
} from './queries';
import {blockView} from './views';

export function block(call: Call, target: SafetyTarget): Promise<Block> {
  return inTransaction(call, async tx => {
    await lockViewer(tx);
    const author = await requireAuthor(tx, target);
    if (!author.userId) {
      throw new Problem(
        'wrong_state',
        'This person has already left Kerbfind.',
      );
    }
    for (const thread of await findThreadsWith(tx, author)) {
      await endHandover(tx, thread.id);
    }
    return blockView(await saveBlock(tx, author));
  });
}

export async function listBlocks(
  call: Call,
  cursor?: string,
): Promise<Page<'blocks', Block>> {
  const {rows, next_cursor} = await findBlocksPage(call, cursor);
  return {blocks: rows.map(blockView), next_cursor};
}

export async function unblock(call: Call, id: string): Promise<void> {
  if ((await deleteBlock(call, id)) === 0) {
    throw notFound('block');
  }
}
