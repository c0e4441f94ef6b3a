import type { AxiosInstance } from 'axios';
import { createContext, useContext } from 'react';
import type { Device } from '../device';
import type { Records } from '../services/records';

/** Also the `extra` argument of every thunk and listener. */
export interface Services {
  device: Device;
  serverUrl: string;
  http: AxiosInstance;
  records: Records;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices needs <App> above it');
  }
  return services;
}

export function useDevice(): Device {
  return useServices().device;
}
