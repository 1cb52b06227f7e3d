export type PhotoSource = 'camera' | 'library';

export type PickResult =
  | {status: 'picked'; uris: string[]}
  | {status: 'cancelled' | 'denied' | 'unavailable'};

export interface PhotoPicker {
  /** The URIs are temporary: `PhotoFiles.keep` makes them last. `limit` is at least 1. */
  pick(source: PhotoSource, limit: number): Promise<PickResult>;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** The multipart field that carries the file. */
  field: string;
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress(fraction: number): void;
}

/** The app's own copies of picked photos, by name, which outlive a restart. */
export interface PhotoFiles {
  /** Copies a picked photo, and resolves the copy's name. */
  keep(pickedUri: string): Promise<string>;
  /** Resolves a URI to display, or null if the copy is gone. */
  uriOf(name: string): Promise<string | null>;
  /** Resolves on any HTTP answer, and rejects when none came. */
  upload(
    name: string,
    request: UploadRequest,
  ): Promise<{status: number; body: string}>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}
