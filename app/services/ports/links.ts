import type {Subscribe} from './subscription';

export interface Links {
  /** Opens a page, a mail draft or the system's maps app. */
  open(url: string): Promise<void>;
  /** Opens Kerbfind's page in Settings. */
  openSettings(): Promise<void>;
  /** Shows the share sheet. Dismissing it is not an error. */
  share(link: {title: string; url: string}): Promise<void>;
  /** Links that open Kerbfind, the one that launched it included. */
  onIncoming: Subscribe<string>;
}
