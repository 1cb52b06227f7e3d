export interface CalendarEntry {
  title: string;
  startsAt: Date;
  endsAt: Date;
  /** An IANA name. */
  timeZone: string;
  location: string;
  notes: string;
}

export interface Calendar {
  /** Asks for write-only access if need be, so nothing can be read back. */
  add(entry: CalendarEntry): Promise<'added' | 'denied'>;
}
