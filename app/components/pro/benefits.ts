import type {IconName} from '../../ui';

/** What Pro gives, as the paywall promises it and Pro status leads to it. */
export const BENEFITS = {
  alerts: {
    icon: 'flash-outline',
    label: 'Instant alerts',
    hint: 'Nearby finds, the second they’re up',
  },
  filters: {
    icon: 'options-outline',
    label: 'Finer filters',
    hint: 'Within 1 km, by condition, and more',
  },
  saved: {
    icon: 'heart-outline',
    label: 'Saved filters',
    hint: 'Your favourite hunts, one tap away',
  },
} satisfies Record<string, {icon: IconName; label: string; hint: string}>;
