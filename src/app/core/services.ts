import { createContext, useContext } from 'react';

import type { AiClient } from '../../api/aiClient';
import type { Device } from '../../device/device';

/** All that the app needs from outside. An entry point builds this value and hands it to `App`. */
export type Services = Device & { ai: AiClient };

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext above it.');
  return services;
}
