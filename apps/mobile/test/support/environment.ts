import { AccessibilityInfo, AppState, Dimensions, Linking } from 'react-native';
import { FakeApi } from '../fake-api/fake-api';
import { FakePhone } from './fake-phone';

/** The first millisecond of a TOTP step: 10:00 am in the time zone of the tests. */
export const START_TIME = new Date('2026-06-01T17:00:00Z');

/** Each test gets a new phone and a new server. */
export let phone = new FakePhone();
export let server = new FakeApi();

export function setWindow(width: number, height: number, fontScale: number): void {
  const metrics = { width, height, fontScale, scale: 2 };
  Dimensions.set({ window: metrics, screen: metrics });
}

// SQLite's WebAssembly compiles once, outside the fake timers.
beforeAll(() => phone.device.openDatabase());

beforeEach(() => {
  phone = new FakePhone();
  server = new FakeApi();
  jest.useFakeTimers({ now: START_TIME });
  setWindow(390, 844, 1);

  Object.assign(globalThis, { WebSocket: jest.fn((url: string) => server.events.openSocket(url)) });
  jest.spyOn(Linking, 'openURL').mockImplementation(async (url) => phone.openedUrls.push(url));
  jest
    .spyOn(AccessibilityInfo, 'announceForAccessibility')
    .mockImplementation((message) => phone.announcements.push(message));
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventType, listener) => {
    const { appStateListeners } = phone;
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});
