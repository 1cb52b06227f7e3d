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

interface Dialog {
  title: string;
  message?: string;
  actions: MenuAction[];
  /** Set for a question, whose action is a button above this one. */
  cancelLabel?: string;
}

/** `DialogHost` shows the first of these. */
export const dialogQueue = createCell<Dialog[]>([]);

/** Offers actions in a sheet. The chosen one runs once the sheet has gone. */
export function showMenu(dialog: Dialog): void {
  const queue = dialogQueue.get();
  // A double tap asks once.
  if (!queue.some(({title}) => title === dialog.title)) {
    dialogQueue.set([...queue, dialog]);
  }
}

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm(): void;
}

/** Asks in a sheet. A yes is acted on once the sheet has gone. */
export function confirm({
  title,
  message,
  confirmLabel: label,
  cancelLabel = 'Cancel',
  destructive,
  onConfirm: onPress,
}: Question): void {
  const actions = [{label, destructive, onPress}];
  showMenu({title, message, actions, cancelLabel});
}

/** Explains a refused permission, and offers the way to allow it. */
export function offerSettings(
  links: Links,
  why: Pick<Question, 'title' | 'message'>,
): void {
  confirm({
    ...why,
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
    onConfirm: () => links.openSettings(),
  });
}
