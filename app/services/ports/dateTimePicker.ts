import type {ComponentType} from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  /** The IANA zone in which the value is shown and picked. */
  timeZone: string;
  minimumDate?: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  /** Gives `value` with its day or its time replaced. */
  onChange(value: Date): void;
}

/** A compact control that sits at the end of a form's row. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
