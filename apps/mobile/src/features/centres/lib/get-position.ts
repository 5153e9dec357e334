import { Accuracy, getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';
import type { Coordinates } from '../../../shared/storage/records';

const MAX_POSITION_AGE_MS = 10 * 60_000;
const POSITION_TIMEOUT_MS = 20_000;

async function readPosition(): Promise<Coordinates> {
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await getCurrentPositionAsync({ accuracy: Accuracy.Low }));
  return { lat: coords.latitude, lon: coords.longitude };
}

/** expo-location has no timeout, and a phone that is indoors may never get a fix. */
export function getPosition(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`no position after ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    readPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timeout));
  });
}
