import { screen, within } from '@testing-library/react-native';
import { ScrollView, StyleSheet } from 'react-native';
import {
  advanceTime,
  CAPTCHA_ANSWER,
  computeReferenceTotp,
  createTranslator,
  enterText,
  getControl,
  getField,
  groupDigits,
  launchApp,
  launchUnlocked,
  OTP,
  phone,
  press,
  RESIDENTS,
  SECOND_MS,
  seedProfile,
  seedSettings,
  server,
  setWindow,
  submitCode,
  t,
} from '../support';

const { meera } = RESIDENTS;
const LEFT_TO_RIGHT_MARK = '\u200e';

function getLayoutDirection(element) {
  return StyleSheet.flatten(element.props.style)?.direction ?? getLayoutDirection(element.parent);
}

describe('scenario 2: in Urdu,', () => {
  const urdu = createTranslator('ur');
  beforeEach(() => seedSettings({ language: 'ur' }));

  test('the TOTP runs left to right, and the copied code equals the displayed one', async () => {
    const { totpSeed } = await seedProfile();
    const code = computeReferenceTotp(totpSeed, Date.now());
    await launchUnlocked('/totp');

    await press(urdu('totp.copy'));

    expect(screen.getByText(`${LEFT_TO_RIGHT_MARK}${code.slice(0, 3)} ${code.slice(3)}`)).toBeOnTheScreen();
    expect(phone.clipboardText).toBe(code);
  });

  test('the grouped identity number runs left to right', async () => {
    await seedProfile(meera);
    await launchUnlocked('/profile');

    await press(urdu('profiles.showNumber'));

    expect(screen.getByText(LEFT_TO_RIGHT_MARK + groupDigits(meera.identityNumber))).toBeOnTheScreen();
  });

  test('the typed number and the OTP boxes run left to right', async () => {
    await launchApp('/service/reprint');
    await enterText(urdu('fields.anyIdentifier'), meera.identityNumber);
    expect(getField(urdu('fields.anyIdentifier'))).toHaveStyle({ writingDirection: 'ltr' });
    await enterText(urdu('captcha.label'), CAPTCHA_ANSWER);
    await press(urdu('otp.send'));

    await enterText(urdu('otp.label'), OTP);

    const digitBoxes = screen.getAllByText(/^\u200e\d$/, { includeHiddenElements: true });
    expect(digitBoxes.map((box) => box.children[0].at(-1))).toEqual([...OTP]);
    expect(getLayoutDirection(digitBoxes[0])).toBe('ltr');
  });

  test('the PIN pad runs left to right inside a right-to-left screen', async () => {
    await seedProfile();

    await launchApp('/profile');

    expect(getLayoutDirection(getControl('1'))).toBe('ltr');
    expect(getLayoutDirection(getControl(urdu('pin.forgot')))).toBe('rtl');
  });
});

describe('scenario 7: at 200% text, 320 wide and in Malayalam,', () => {
  const malayalam = createTranslator('ml');
  const addressKeys = ['fields.addressLine1', 'fields.addressLine2', 'fields.addressLine3', 'fields.pinCode'];
  const captchaKeys = ['captcha.listen', 'captcha.reload', 'captcha.label'];

  /** The keyboard covers whatever is fixed to the bottom, so a reachable control is one that scrolls. */
  function findKeysOutsideScrollView(labelKeys) {
    const scrollViews = screen.UNSAFE_getAllByType(ScrollView).map(within);
    return labelKeys.filter((key) => !scrollViews.some((view) => view.queryByLabelText(malayalam(key))));
  }

  beforeEach(async () => {
    setWindow(320, 568, 2);
    await seedSettings({ language: 'ml' });
    await seedProfile();
  });

  test.each([
    [
      '/service/addressUpdate',
      ['fields.identityNumberOrVirtualId', ...addressKeys, ...captchaKeys, 'services.review'],
    ],
    ['/service/document', ['fields.anyIdentifier', 'fields.shareCode', ...captchaKeys, 'otp.send']],
    ['/service/retrieve', ['fields.name', 'fields.contact', ...captchaKeys, 'otp.send']],
    ['/track', ['fields.requestNumber', 'requests.trackSubmit']],
    ['/profile', ['pin.deleteDigit', 'pin.forgot']],
  ])('every control of %s is inside the scroll view', async (url, labelKeys) => {
    await launchApp(url);

    expect(findKeysOutsideScrollView(labelKeys)).toEqual([]);
  });

  test('every control of the OTP step is inside the scroll view', async () => {
    await launchApp('/service/reprint');
    await enterText(malayalam('fields.anyIdentifier'), meera.identityNumber);
    await enterText(malayalam('captcha.label'), CAPTCHA_ANSWER);
    await press(malayalam('otp.send'));
    await advanceTime(31 * SECOND_MS);

    expect(findKeysOutsideScrollView(['otp.label', 'otp.resend', 'common.confirm'])).toEqual([]);
  });
});

test('scenario 15: the audio captcha lets a screen reader user finish a download', async () => {
  await launchApp('/service/document');
  await enterText(t('fields.anyIdentifier'), meera.identityNumber);

  await press(t('captcha.listen'));
  const spokenDigits = Buffer.from(phone.playedAudioUrls[0].split(',')[1], 'base64').toString();
  await enterText(t('captcha.label'), spokenDigits);
  await press(t('otp.send'));
  await submitCode();
  await press(t('files.share'));

  expect(phone.announcements).toContain(t('files.readyTitle'));
  expect(phone.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
});

test('scenario 15: a failed audio download says what happened', async () => {
  await launchApp('/service/document');
  server.refuseNext('GET /captcha/', 'rate_limited');

  await press(t('captcha.listen'));

  expect(phone.announcements).toContain(t('errors.rate_limited'));
});
