import pluralize from 'pluralize';
import type {SkipReason} from './entries';
import type {Added} from './merge';

export interface Tally {
  read: number;
  loaded: number;
  skipped: Map<SkipReason, {count: number; firstLine: number}>;
}

export interface ImportReport extends Tally {
  added: Added;
}

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${pluralize(noun, count)}`;
}

export function describeSkipped({skipped}: Tally): string[] {
  return [...skipped].map(
    ([reason, {count, firstLine}]) =>
      `Skipped ${counted(count, 'row')} with ${reason} (first on line ${firstLine}).`,
  );
}

export function describeImport(report: ImportReport): string {
  const {read, loaded, added} = report;
  return [
    `Loaded ${loaded.toLocaleString('en')} of ${counted(read, 'row')}, and skipped ${(read - loaded).toLocaleString('en')}.`,
    ...describeSkipped(report),
    `New: ${counted(added.addresses, 'address')}, ${counted(added.streets, 'street')} and ${counted(added.suburbs, 'suburb')}.`,
  ].join('\n');
}
