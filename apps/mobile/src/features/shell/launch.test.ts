import { screen } from '@testing-library/react-native';
import { DATABASE_KEY } from '../../../dev/fake-device';
import {
  advanceTime,
  createTranslator,
  getControl,
  getTexts,
  launchApp,
  launchUnlocked,
  phone,
  press,
  RESIDENTS,
  restartApp,
  SECOND_MS,
  seedProfile,
  seedRequests,
  seedSettings,
  server,
  t,
} from '../../../test/support';
import * as textModule from '../../shared/components/text';
import { CATALOGUE_LOADERS } from '../../shared/i18n/catalogues';
import { LANGUAGE_CODES } from '../../shared/i18n/languages';

const { meera } = RESIDENTS;

describe('a launch', () => {
  test('makes no network call before Home and its card have rendered', async () => {
    await seedProfile(meera);
    await seedRequests(['reprint']);
    const { adapter } = server;
    const isCardRenderedAtCall = [];
    jest.spyOn(server, 'adapter').mockImplementation((config) => {
      isCardRenderedAtCall.push(screen.queryByText(meera.name) !== null);
      return adapter(config);
    });

    await launchApp();

    expect(isCardRenderedAtCall).toEqual([true]);
  });

  test("loads only the active language's catalogue, and its fonts with the Latin ones", async () => {
    await seedSettings({ language: 'ta' });
    const loaders = LANGUAGE_CODES.map((code) => [code, jest.spyOn(CATALOGUE_LOADERS, code)]);

    await launchApp();

    const loadedScripts = [...phone.loadedFontFamilies].map((family) => family.split('-')[0]);
    expect(new Set(loadedScripts)).toEqual(new Set(['latin', 'tamil']));
    expect(loaders.filter(([, loader]) => loader.mock.calls.length > 0).map(([code]) => code)).toEqual([
      'ta',
    ]);
  });

  test('erases nothing when the secure store cannot be read, and a retry opens the data', async () => {
    await seedProfile(meera);
    await seedSettings({ language: 'en' });
    jest.spyOn(phone.device.secureStore, 'getItem').mockRejectedValueOnce(new Error('keychain is locked'));
    await restartApp();
    expect(getTexts()).toContain(t('shell.launchFailedTitle'));

    await press(t('common.retry'));

    expect(getTexts()).toContain(meera.name);
  });

  test('offers to delete a corrupt database', async () => {
    phone.storage.set(DATABASE_KEY, Buffer.from('not a database'.repeat(100)).toString('base64'));
    await restartApp();

    await press(t('settings.deleteAll'));
    await press(t('profiles.delete'));

    expect(getTexts()).toContain(t('language.title'));
  });

  test('at an unknown link leads to Home', async () => {
    await launchApp('/no-such-page');

    await press(t('shell.goHome'));

    expect(getTexts()).toContain(t('home.services'));
  });
});

describe('Settings', () => {
  test('changes the language at once, and a restart keeps it', async () => {
    const hindi = createTranslator('hi');
    await launchApp('/settings');
    await press(t('settings.language'));

    await press('हिन्दी', 'radio');
    expect(getTexts()).toContain(hindi('settings.deleteAll'));

    await restartApp();
    expect(getTexts()).toContain(hindi('home.services'));
  });

  test('keeps the chosen theme after a restart', async () => {
    await launchApp('/settings');

    await press(t('settings.themes.dark'), 'radio');
    await restartApp('/settings');

    expect(getControl(t('settings.themes.dark'), 'radio')).toBeChecked();
  });
});

describe('a ticking clock re-renders only itself', () => {
  const renderText = jest.spyOn(textModule, 'Text');
  const CARD_CLOCK = '10:00:01';

  test.each([
    ['/profile', [CARD_CLOCK]],
    ['/totp', [CARD_CLOCK, t('totp.newCodeIn', { seconds: 29 })]],
  ])('on %s', async (url, expectedTexts) => {
    await seedProfile();
    await launchUnlocked(url);
    renderText.mockClear();

    await advanceTime(SECOND_MS);

    const renderedTexts = renderText.mock.calls.map(([{ children }]) => children);
    expect(new Set(renderedTexts)).toEqual(new Set(expectedTexts));
  });
});
