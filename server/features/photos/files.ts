export const PHOTO_SIZES = ['full', 'thumb'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export function fileName(storagePath: string, size: PhotoSize): string {
  return `${storagePath}-${size}.jpg`;
}
