import { server } from './environment';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Lets time pass with no timer running, as for a suspended or closed app. */
export function skipTime(durationMs: number): void {
  jest.setSystemTime(Date.now() + durationMs);
}

/** Changes the phone's clock setting. The server's clock stays correct. */
export function shiftPhoneClock(shiftMs: number): void {
  skipTime(shiftMs);
  server.clockOffsetMs -= shiftMs;
}
