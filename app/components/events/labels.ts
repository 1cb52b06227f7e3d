import type {EventType, FoodKind} from '../../../contract/events';
import type {Tone} from '../../styles';
import type {IconName} from '../../ui';

interface Look {
  /** Fits five chips across a phone. */
  shortLabel: string;
  plural: string;
  icon: IconName;
  tone: Tone;
}

export const EVENT_LOOKS: Record<EventType, Look> = {
  garage_sale: {
    shortLabel: 'Garage',
    plural: 'garage sales',
    icon: 'pricetag',
    tone: 'action',
  },
  moving_sale: {
    shortLabel: 'Moving',
    plural: 'moving sales',
    icon: 'cube',
    tone: 'action',
  },
  clear_out: {
    shortLabel: 'Clear-out',
    plural: 'clear-outs',
    icon: 'trail-sign',
    tone: 'action',
  },
  free_food: {
    shortLabel: 'Free food',
    plural: 'free food',
    icon: 'nutrition',
    tone: 'green',
  },
};

export const FOOD_KIND_LABELS: Record<FoodKind, string> = {
  garden: 'Garden produce',
  sealed_pantry: 'Sealed pantry',
};
