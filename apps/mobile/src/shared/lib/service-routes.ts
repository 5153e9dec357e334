import type { ServiceId } from './service-icons';

const HOLDER_SCREENS: Partial<Record<ServiceId, string>> = {
  virtualId: '/virtual-id',
  lockNumber: '/locks',
  unlockNumber: '/locks',
};

export function getGuestRoute(serviceId: ServiceId): string {
  return `/service/${serviceId}`;
}

export function getHolderFormRoute(serviceId: ServiceId): string {
  return `/my-service/${serviceId}`;
}

/** Returns undefined for retrieval, which names no profile. */
export function getHolderRoute(serviceId: ServiceId): string | undefined {
  return serviceId === 'retrieve' ? undefined : (HOLDER_SCREENS[serviceId] ?? getHolderFormRoute(serviceId));
}
