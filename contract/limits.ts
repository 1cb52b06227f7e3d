/** Lengths count characters as people see them, after trimming. */
export const TEXT_LIMITS = {
  displayName: {min: 1, max: 40},
  title: {min: 3, max: 60},
  description: {min: 0, max: 500},
  address: {min: 1, max: 200},
  comment: {min: 1, max: 300},
  message: {min: 1, max: 1000},
  keywords: {min: 0, max: 100},
} as const;

export const LIMITS = {
  jsonBodyBytes: 64 * 1024,
  socketFrameBytes: 4 * 1024,
  photoBytes: 25 * 1024 * 1024,
  photoPixels: 100_000_000,
  photosPerPost: 6,
  photosPerDay: 200,
  postsPerDay: 10,
  commentsAndMessagesPerMinute: 60,
  savedFilters: 20,
  alertsPerHour: 20,
  pageSize: 30,
} as const;

export const RADIUS_KM = {min: 1, freeMin: 5, default: 5, max: 25} as const;
