import type {Category} from '../../contract/posts';
import type {IconName} from './Icon';

export const CATEGORIES: Record<Category, {label: string; icon: IconName}> = {
  furniture: {label: 'Furniture', icon: 'bed-outline'},
  homewares: {label: 'Homewares', icon: 'cafe-outline'},
  books: {label: 'Books', icon: 'book-outline'},
  plants: {label: 'Plants', icon: 'leaf-outline'},
  mystery_box: {label: 'Mixed box', icon: 'cube-outline'},
  electronics: {label: 'Electronics', icon: 'tv-outline'},
  clothing: {label: 'Clothing', icon: 'shirt-outline'},
  other: {label: 'Other', icon: 'shapes-outline'},
};
