import { createContext } from 'react';

import type { DeviceLocale } from '@/lib/locale/locale';
import type { Services } from '@/services/services';

import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<Services | null>(null);

/** Screens reach analytics through the stores, which apply the opt-out. */
export function useServices(): Omit<Services, 'analytics' | 'keyValueStorage'> {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useLocale(): DeviceLocale {
  return useServices().locale;
}
