import { screen } from '@testing-library/react-native';
import {
  enterText,
  getTexts,
  launchApp,
  launchUnlocked,
  requestCode,
  RESIDENTS,
  seedProfile,
  server,
  t,
} from '../support';

const { arjun, initials, longName, oneWordName } = RESIDENTS;

describe.each([
  ['a one-word name', oneWordName],
  ['a name with initials', initials],
  ['a 90-character name', longName],
])('scenario 8: %s', (_kind, resident) => {
  test('is accepted by the retrieval form', async () => {
    await launchApp('/service/retrieve');

    await enterText(t('fields.name'), resident.name);
    await requestCode(resident.mobile, 'fields.contact');

    expect(server.getCalls('POST /otp')).toMatchObject([{ input: { name: resident.name } }]);
  });

  test('is shown whole on the card', async () => {
    await seedProfile(resident);

    await launchUnlocked('/profile');

    expect(screen.getByText(resident.name)).not.toHaveProp('numberOfLines');
  });
});

test('scenario 9: in America/Los_Angeles, the birth date 1980-01-01 reads 1 January 1980', async () => {
  expect(new Date(arjun.dob).getFullYear()).toBe(1979);
  await seedProfile(arjun);

  await launchUnlocked('/profile');

  expect(getTexts()).toContain('1 January 1980');
});

test('scenario 9: a year-only birth date shows the year alone', async () => {
  await seedProfile(oneWordName);

  await launchUnlocked('/profile');

  expect(getTexts().join('|')).toContain(`|${t('fields.birthYear')}|1952|`);
});
