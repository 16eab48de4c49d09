import { createContext, useContext } from 'react';
import type { Services } from '@/stains/interfaces/services.interface';

const ServicesContext = createContext<Services | null>(null);

export const ServicesProvider = ServicesContext.Provider;

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside ServicesProvider');
  }
  return services;
}
