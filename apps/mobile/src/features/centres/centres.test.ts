import {
  advanceTime,
  CENTRES,
  enterText,
  getField,
  getTexts,
  launchApp,
  phone,
  press,
  restartApp,
  SECOND_MS,
  server,
  t,
} from '../../../test/support';

const [MYSURU, JAYANAGAR, CENTRAL] = CENTRES.map(({ name }) => name);

const getCentreNames = () => getTexts().filter((text) => [MYSURU, JAYANAGAR, CENTRAL].includes(text));

test('location is asked for only after an explanation', async () => {
  await launchApp('/centres');
  expect(phone.permissions.location).toBe('undetermined');

  await press(t('centres.useLocation'));

  expect(getCentreNames()).toEqual([CENTRAL, JAYANAGAR, MYSURU]);
});

test('with location denied, the user searches by PIN code', async () => {
  phone.permissionPromptAnswer = 'denied';
  await launchApp('/centres');
  await press(t('centres.useLocation'));
  expect(getTexts()).toContain(t('centres.denied'));

  await enterText(t('fields.pinCode'), '570 001');

  expect(getCentreNames()).toEqual([MYSURU, JAYANAGAR, CENTRAL]);
});

test('offline with no earlier search, the screen says so', async () => {
  phone.isOnline = false;

  await launchApp('/centres');

  expect(getTexts()).toContain(t('errors.offline'));
});

describe('with location granted', () => {
  beforeEach(() => {
    phone.permissions.location = 'granted';
  });

  test('the position leaves the phone rounded, and distances use the exact one', async () => {
    await launchApp('/centres');

    expect(server.getCalls('GET /centres').map(({ input }) => input)).toEqual([{ lat: 12.97, lon: 77.59 }]);
    expect(getTexts()).toContain('0.5 km · 560001');
  });

  test('the name filter narrows the list', async () => {
    await launchApp('/centres');

    await enterText(t('centres.filter'), ' seva');

    expect(getCentreNames()).toEqual([JAYANAGAR]);
  });

  test('directions open the maps app at the centre', async () => {
    await launchApp('/centres');

    await press(t('centres.directions', { name: JAYANAGAR }));

    expect(phone.openedUrls).toEqual(['https://maps.apple.com/?daddr=12.93,77.58']);
  });

  test('the last unfiltered search shows under the offline banner after a restart', async () => {
    await launchApp('/centres');
    await enterText(t('centres.filter'), 'seva');
    await advanceTime(SECOND_MS);
    phone.isOnline = false;

    await restartApp('/centres');

    expect(getTexts()).toContain(t('centres.offline'));
    expect(getCentreNames()).toEqual([CENTRAL, JAYANAGAR, MYSURU]);
  });

  test('a phone that gets no fix falls back to the PIN code', async () => {
    phone.position = undefined;
    await launchApp('/centres');

    await advanceTime(20 * SECOND_MS);

    expect(getTexts()).toContain(t('centres.locationFailed'));
    expect(getField(t('fields.pinCode'))).toBeOnTheScreen();
  });

  test('a search that times out offers a retry', async () => {
    server.dropNextRequest('GET /centres');
    await launchApp('/centres');
    await advanceTime(20 * SECOND_MS);

    await press(t('common.retry'));

    expect(getCentreNames()).toHaveLength(3);
  });
});
