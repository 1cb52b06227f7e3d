export interface PhotoStore {
  write(name: string, bytes: Buffer): Promise<void>;
  read(name: string): Promise<Buffer>;
  /** A file that isn't there is no error. */
  remove(name: string): Promise<void>;
}
