import { use } from 'react';
import { ServicesContext } from '../app/ServicesContext.js';

export function useServices() {
  return use(ServicesContext);
}
