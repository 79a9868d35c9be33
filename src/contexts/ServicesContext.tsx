import { createContext, type PropsWithChildren } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { Services } from '@/services/types';

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
