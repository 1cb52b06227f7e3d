import {create} from 'zustand';
import {persist} from 'zustand/middleware';

interface Layout {
  twoPhones: boolean;
  size: 'regular' | 'small';
}

export const useLayout = create(
  persist((): Layout => ({twoPhones: false, size: 'regular'}), {name: 'desk'}),
);
