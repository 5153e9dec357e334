import { router } from 'expo-router';

export function openRequest(requestNumber: string): void {
  router.dismissTo(`/requests?selected=${requestNumber}`);
}
