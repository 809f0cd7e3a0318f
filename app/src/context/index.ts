import type { Supplier } from '@stockbed/domain';
import { createContext, use } from 'react';
import type { Services } from '../services';
import type { DeviceServices } from '../types/device';

export const AppContext = createContext<{ services: Services; device: DeviceServices } | null>(
  null,
);

function useAppContext() {
  const context = use(AppContext);
  if (!context) throw new Error('Services are available only inside <App>.');
  return context;
}

export const useServices = () => useAppContext().services;

export const useDevice = () => useAppContext().device;

export const SupplierContext = createContext<Supplier | null>(null);

/** The nursery. Null only before anyone has signed in on this phone. */
export const useSupplier = () => use(SupplierContext);
