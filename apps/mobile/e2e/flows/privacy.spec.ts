import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { completeAddressUpdate, completeRetrieval, registerFirstProfile } from '../support/forms';
import { findLeakedSecrets, listSimulatorSecrets } from '../support/privacy-audit';
import { MEERA } from '../support/residents';
import { readStoredData } from '../support/seed';

// The `secrets` fixture repeats this search after every other flow.
test("the server's log and database hold no number, name, contact, code or token", async ({
  phone,
  page,
  server,
  secrets,
}) => {
  await phone.launch('/register');
  await registerFirstProfile(phone);
  await phone.press('profiles.open');
  await phone.press('profiles.refresh');
  await phone.expectText('profiles.refreshed');
  await phone.restart('/service/addressUpdate');
  await completeAddressUpdate(phone);
  await phone.expectText('services.submittedTitle');
  await phone.restart('/service/retrieve');
  await completeRetrieval(phone, MEERA.email);
  await phone.expectText('services.retrievedTitle');

  const totpSeeds = (await readStoredData(page)).profiles.map(({ totpSeed }) => totpSeed);
  const allSecrets = [...secrets, ...totpSeeds, ...(await listSimulatorSecrets(server))];

  expect(allSecrets, 'a JWT is among the searched values').toContainEqual(expect.stringMatching(/^eyJ/));
  expect(findLeakedSecrets(server, allSecrets)).toEqual([]);
});

test('the search for leaks reads both the log and the database', ({ server }) => {
  expect(findLeakedSecrets(server, ['msg=listening', 'CREATE TABLE'])).toEqual(
    expect.arrayContaining(['msg=listening in log', expect.stringMatching(/^CREATE TABLE in .*\.db/)]),
  );
});

test("the phone's storage holds no number, name or address in clear", async ({ phone, page }) => {
  await phone.launch('/register');

  await registerFirstProfile(phone);

  const storedText = await page.evaluate(() => JSON.stringify(localStorage) + atob(localStorage.database));
  expect(storedText).toContain('CREATE TABLE profiles');
  for (const value of Object.values(MEERA)) expect(storedText).not.toContain(value);
});
