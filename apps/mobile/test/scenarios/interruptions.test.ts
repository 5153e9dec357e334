import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { createHttpClient, REQUEST_TIMEOUT_MS } from '../../src/shared/api/http-client';
import {
  advanceTime,
  groupDigits,
  launchUnlocked,
  MINUTE_MS,
  phone,
  press,
  readStoredData,
  SECOND_MS,
  seedProfile,
  server,
  setAppState,
  skipTime,
  suspendApp,
  t,
} from '../support';

test('a file that arrives after the holder has left Share is saved without opening the share sheet', async () => {
  await seedProfile();
  await launchUnlocked('/share');
  server.delayResponses('POST /share', 5 * SECOND_MS);
  await press(t('files.create'));
  await press(t('common.back'));

  await advanceTime(5 * SECOND_MS);

  expect(phone.sharedFiles).toEqual([]);
  expect((await readStoredData()).shareFiles).toHaveLength(1);
});

test('"Forgot PIN" over a registration form does not uncover its number', async () => {
  const profile = await seedProfile();
  await launchUnlocked(`/register?profileId=${profile.id}`);
  await suspendApp(MINUTE_MS);
  // The failed file purge keeps the app on the form after its PIN is gone.
  phone.storage.set('files/orphan.zip', '');
  phone.failingStorageArea = 'files';

  await press(t('pin.forgot'));
  await press(t('pin.forgotConfirm'));

  expect(
    screen.queryByDisplayValue(groupDigits(profile.identityNumber), { includeHiddenElements: true }),
  ).toBeNull();
});

test('a system prompt that stays open for a minute does not lock the app', async () => {
  const profile = await seedProfile();
  await launchUnlocked('/profile');

  await setAppState('inactive');
  skipTime(MINUTE_MS);
  await setAppState('active');

  expect(screen.getByText(profile.address)).toBeOnTheScreen();
});

test('a network error at the time limit is a timeout, as Android reports it', async () => {
  const http = createHttpClient({
    apiUrl: 'https://api.example.org',
    isOnline: () => true,
    onServerTime: async () => undefined,
    adapter: async (config) => {
      skipTime(REQUEST_TIMEOUT_MS);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    },
  });

  await expect(http.get('/healthz')).rejects.toMatchObject({ code: 'timeout' });
});
