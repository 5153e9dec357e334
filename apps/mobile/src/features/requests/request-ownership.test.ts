import {
  choosePin,
  launchApp,
  openLink,
  readStoredData,
  registerResident,
  requestCode,
  RESIDENTS,
  submitCode,
} from '../../../test/support';

beforeEach(async () => {
  await launchApp('/service/document');
  await requestCode(RESIDENTS.meera.identityNumber);
  await submitCode();
  await openLink('/register');
});

test("a guest's request and file join the profile that is later registered for their number", async () => {
  await registerResident(RESIDENTS.meera);
  await choosePin();

  const { profiles, requests, shareFiles } = await readStoredData();
  expect([requests[0].profileId, shareFiles[0].profileId]).toEqual([profiles[0].id, profiles[0].id]);
});

test("a guest's request stays apart from a profile with another number", async () => {
  await registerResident(RESIDENTS.arjun);
  await choosePin();

  const { profiles, requests } = await readStoredData();
  expect(profiles).toHaveLength(1);
  expect(requests[0].profileId).toBeUndefined();
});
