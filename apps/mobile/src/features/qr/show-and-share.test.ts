import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import {
  DAY_MS,
  enterText,
  getControl,
  getTexts,
  launchUnlocked,
  phone,
  press,
  pressTwice,
  queryControl,
  RESIDENTS,
  seedProfile,
  server,
  setAppState,
  skipTime,
  t,
} from '../../../test/support';

const { meera, child } = RESIDENTS;

const getDisplayedPayload = () => screen.UNSAFE_getByType(QRCode).props.value;

describe('Show QR', () => {
  test('starts with the name and photo, and the age preset says what stays hidden', async () => {
    const { qrCodes } = await seedProfile(meera);
    await launchUnlocked('/qr');
    expect(getDisplayedPayload()).toBe(qrCodes.nameAndPhoto);

    await press(t('qr.presets.ageOver18'), 'radio');

    expect(getDisplayedPayload()).toBe(qrCodes.ageOver18);
    expect(getTexts()).toContain(t('qr.hidden.ageOver18'));
    expect(getTexts()).not.toContain(meera.name);
  });

  test('has no age preset for a child', async () => {
    await seedProfile(child);

    await launchUnlocked('/qr');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(queryControl(t('qr.presets.ageOver18'), 'radio')).toBeNull();
  });

  test('raises the brightness only while the code is visible', async () => {
    await seedProfile();
    await launchUnlocked('/qr');
    expect(phone.isBrightnessRaised).toBe(true);

    await setAppState('background');
    expect(phone.isBrightnessRaised).toBe(false);

    await setAppState('active');
    expect(phone.isBrightnessRaised).toBe(true);

    await press(t('common.back'));
    expect(phone.isBrightnessRaised).toBe(false);
  });

  test('offers a refresh when the code is about to expire', async () => {
    const { qrCodes } = await seedProfile();
    skipTime(350 * DAY_MS);
    await launchUnlocked('/qr');
    expect(getTexts()).toContain(t('qr.expiring', { date: '1 June 2027' }));

    await press(t('profiles.refresh'));

    expect(getDisplayedPayload()).not.toBe(qrCodes.nameAndPhoto);
    expect(queryControl(t('profiles.refresh'))).toBeNull();
  });
});

describe('Share', () => {
  beforeEach(async () => {
    await seedProfile();
    await launchUnlocked('/share');
  });

  test.each(['qr', 'ekyc'])(
    'hands a file of kind %s under the share code to the share sheet',
    async (kind) => {
      await press(t(`files.kinds.${kind}`), 'radio');
      await enterText(t('fields.shareCode'), 'k7Q2');

      await press(t('files.create'));

      expect(phone.sharedFiles).toEqual([{ mimeType: 'application/zip', content: `${kind}:k7Q2` }]);
      expect(getTexts()).toContain('k7Q2');
    },
  );

  test('sends the chosen preset and the prefilled share code once on a double tap', async () => {
    await press(t('qr.presets.ageOver18'), 'radio');

    await pressTwice(t('files.create'));

    expect(server.getCalls('POST /share')).toMatchObject([
      { input: { disclosurePreset: 'ageOver18', shareCode: expect.stringMatching(/^[A-Z2-9]{4}$/) } },
    ]);
  });

  test('refuses a share code of three characters', async () => {
    await enterText(t('fields.shareCode'), 'k7Q');

    await press(t('files.create'));

    expect(getTexts()).toContain(t('validation.invalidShareCode'));
    expect(server.getCalls('POST /share')).toEqual([]);
  });

  test('offers the unlock for a locked number', async () => {
    server.authority.getResident(meera.identityNumber).numberLock = 'locked';

    await press(t('files.create'));

    expect(getControl(t('services.titles.unlockNumber'))).toBeOnTheScreen();
    expect(phone.sharedFiles).toEqual([]);
  });
});
