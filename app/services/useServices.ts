import type {Services} from './ports';
import {createProvidedValue} from './providedValue';

export const [ServicesProvider, useServices] =
  createProvidedValue<Services>('the services');
