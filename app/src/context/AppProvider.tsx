import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactNode } from 'react';
import { AppContext, SupplierContext } from '.';
import { useSyncLifecycle } from '../hooks/lifecycle/useSyncLifecycle';
import type { Services } from '../services';
import type { DeviceServices } from '../types/device';
import { localQuery, rereadLocalQueries } from '../utils/localQueries';

interface AppProviderProps {
  services: Services;
  device: DeviceServices;
  children: ReactNode;
}

/** Hands the open services to the screens, and keeps what they show in step with the database. */
export function AppProvider({ services, device, children }: AppProviderProps) {
  const client = useQueryClient();
  const app = useMemo(() => ({ services, device }), [services, device]);
  const supplier = useQuery(localQuery(['supplier'], services.supplier));

  useEffect(() => services.onChange(() => rereadLocalQueries(client)), [services, client]);
  useSyncLifecycle(services, device);

  return (
    <AppContext value={app}>
      <SupplierContext value={supplier.data ?? null}>
        {supplier.isFetched && children}
      </SupplierContext>
    </AppContext>
  );
}
