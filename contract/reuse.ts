import type {Category} from './posts';

/** What one rehomed item is taken to weigh: low round figures, never to overstate. */
export const ESTIMATED_KG: Record<Category, number> = {
  furniture: 10,
  homewares: 1,
  books: 0.5,
  plants: 1,
  mystery_box: 2,
  electronics: 1,
  clothing: 0.5,
  other: 1,
};
