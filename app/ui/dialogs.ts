import {createCell} from '../services/cell';
import type {Links} from '../services/ports/links';
import type {IconName} from './Icon';

export interface MenuAction {
  label: string;
  icon?: IconName;
  hint?: string;
  destructive?: boolean;
  onPress(): void;
}

export interface Dialog {
  title: string;
  message?: string;
  actions: MenuAction[];
  /** Set for a question, whose action is a button above this one. */
  cancelLabel?: string;
  onCancel?(): void;
}

/** `DialogHost` shows the first of these. */
export const dialogQueue = createCell<Dialog[]>([]);

function enqueue(dialog: Dialog) {
  const queue = dialogQueue.get();
  // A double tap asks once.
  if (queue.some(({title}) => title === dialog.title)) {
    dialog.onCancel?.();
  } else {
    dialogQueue.set([...queue, dialog]);
  }
}

/** Offers actions in a sheet. The chosen one runs once the sheet has gone. */
export function showMenu(menu: Pick<Dialog, 'title' | 'message' | 'actions'>) {
  enqueue(menu);
}

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

/** Asks in a sheet, and resolves the answer once the sheet has gone. */
export function confirm(question: Question): Promise<boolean> {
  const {title, message, confirmLabel, destructive} = question;
  return new Promise(resolve =>
    enqueue({
      title,
      message,
      actions: [
        {label: confirmLabel, destructive, onPress: () => resolve(true)},
      ],
      cancelLabel: question.cancelLabel ?? 'Cancel',
      onCancel: () => resolve(false),
    }),
  );
}

/** Explains a refused permission, and offers the way to allow it. */
export async function offerSettings(
  links: Links,
  why: Pick<Question, 'title' | 'message'>,
) {
  if (
    await confirm({
      ...why,
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    })
  ) {
    await links.openSettings();
  }
}
