export interface PhotoStore {
  write(name: string, bytes: Buffer): Promise<void>;
  /** Resolves null for a file that isn't there. */
  read(name: string): Promise<Buffer | null>;
  /** A file that isn't there is no error. */
  remove(name: string): Promise<void>;
}
