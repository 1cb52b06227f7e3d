import type {ComponentType, ReactNode} from 'react';
import {create} from 'zustand';
import {SheetRow} from './SheetRow';
import {SystemSheet, type SheetHeading} from './SystemSheet';

interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  pictureUrl?: string;
}

/** The sheets that the phone, not the app, would show. Each resolves null on Cancel. */
export interface Sheets {
  present<Value>(
    heading: SheetHeading,
    content: (answer: (value: Value) => void) => ReactNode,
  ): Promise<Value | null>;
  choose<Value>(
    heading: SheetHeading,
    choices: Choice<Value>[],
  ): Promise<Value | null>;
  /** Draws them one at a time. It goes after the app. */
  Host: ComponentType;
}

export function createSheets(): Sheets {
  const useQueue = create<{waiting: ReactNode[]}>(() => ({waiting: []}));

  const present: Sheets['present'] = (heading, content) =>
    new Promise(resolve => {
      const answer: typeof resolve = value => {
        useQueue.setState(({waiting}) => ({
          waiting: waiting.filter(other => other !== sheet),
        }));
        resolve(value);
      };
      const sheet = (
        <SystemSheet {...heading} onCancel={() => answer(null)}>
          {content(answer)}
        </SystemSheet>
      );
      useQueue.setState(({waiting}) => ({waiting: [...waiting, sheet]}));
    });

  return {
    present,
    choose: (heading, choices) =>
      present(heading, answer =>
        choices.map(({value, ...row}) => (
          <SheetRow key={row.label} {...row} onPress={() => answer(value)} />
        )),
      ),
    Host: function Host() {
      return useQueue(({waiting}) => waiting[0]);
    },
  };
}
