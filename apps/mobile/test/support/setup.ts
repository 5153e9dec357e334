import { format } from 'node:util';

// Each factory runs on first import only, so a unit test does not load the fakes.
jest.mock('expo-audio', () => jest.requireActual('./expo-fakes').audio);
jest.mock('expo-camera', () => jest.requireActual('./expo-fakes').camera);
jest.mock('expo-clipboard', () => jest.requireActual('./expo-fakes').clipboard);
jest.mock('expo-font', () => jest.requireActual('./expo-fakes').font);
jest.mock('expo-haptics', () => jest.requireActual('./expo-fakes').haptics);
jest.mock('expo-image-picker', () => jest.requireActual('./expo-fakes').imagePicker);
jest.mock('expo-location', () => jest.requireActual('./expo-fakes').location);
jest.mock('expo-network', () => jest.requireActual('./expo-fakes').network);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Expo Router's testing library installs this mock, which lacks one hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

// Nothing is laid out in Jest, so lists get a fixed viewport and row size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

const consoleMessages: string[] = [];

beforeAll(() => {
  for (const level of ['warn', 'error'] as const)
    jest.spyOn(console, level).mockImplementation((...args) => void consoleMessages.push(format(...args)));
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`the test wrote to the console:\n${messages.join('\n')}`);
});
