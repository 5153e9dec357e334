import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  phone,
  PIN,
  readStoredData,
  skipTime,
  startRuntime,
} from '../../../test/support/logic';
import { PinStore } from './pin-store';

const openPinStore = () => PinStore.open(phone.device);
const readPinRecord = async () => (await openPinStore()).state.getState().record;

async function failAttempts(attemptCount) {
  const pinStore = await openPinStore();
  for (let attempt = 0; attempt < attemptCount; attempt += 1) await pinStore.verifyPin('0000');
  return pinStore;
}

beforeEach(async () => (await openPinStore()).setPin(PIN));

test('the same PIN gets a different hash each time', async () => {
  const { pinHash } = await readPinRecord();

  await (await openPinStore()).setPin(PIN);

  expect((await readPinRecord()).pinHash).not.toBe(pinHash);
});

test('the correct PIN on the fifth attempt unlocks and clears the count', async () => {
  const pinStore = await failAttempts(4);

  expect(await pinStore.verifyPin(PIN)).toBe(true);

  expect(await readPinRecord()).toMatchObject({ failedPinCount: 0, lockedUntil: 0 });
});

test('the correct PIN is refused until 30 minutes after the fifth failure', async () => {
  const pinStore = await failAttempts(5);

  skipTime(30 * MINUTE_MS - 1);
  expect(await pinStore.verifyPin(PIN)).toBe(false);

  skipTime(1);
  expect(await pinStore.verifyPin(PIN)).toBe(true);
});

test('the correct PIN is refused for good after ten failures', async () => {
  await failAttempts(5);
  skipTime(HOUR_MS);
  const pinStore = await failAttempts(5);

  skipTime(365 * DAY_MS);

  expect(await pinStore.verifyPin(PIN)).toBe(false);
});

test('no PIN is checked while its failure cannot be stored', async () => {
  const pinStore = await openPinStore();
  phone.failingStorageArea = 'secureStore';

  await expect(pinStore.verifyPin(PIN)).rejects.toMatchObject({ code: 'storage' });

  expect(pinStore.state.getState().isUnlocked).toBe(false);
});

test('a PIN without a profile is removed at launch', async () => {
  await readStoredData();
  await (await openPinStore()).setPin(PIN);

  await startRuntime();

  expect(await readPinRecord()).toBeUndefined();
});
