import {
  DAY_MS,
  enterText,
  getTexts,
  launchApp,
  MINUTE_MS,
  phone,
  press,
  readStoredData,
  requestCode,
  restartApp,
  seedShareFile,
  server,
  skipTime,
  submitCode,
  suspendApp,
  t,
} from '../../../test/support';

async function downloadDocument() {
  await launchApp('/service/document');
  await enterText(t('fields.shareCode'), 'k7Q2');
  await requestCode();
  await submitCode();
}

test("a guest's download can be opened from its request, and its share code is not kept", async () => {
  await downloadDocument();
  skipTime(DAY_MS - MINUTE_MS);
  await restartApp('/requests');

  await press(t('files.open'));
  await press(t('files.share'));

  expect(phone.sharedFiles).toEqual([{ mimeType: 'application/pdf', content: 'document:k7Q2' }]);
  expect(getTexts()).toContain(t('files.shareCodeNotKept'));
});

test.each([
  ['at launch', () => restartApp('/requests')],
  ['on resume', () => suspendApp(0)],
])('a file is purged %s after 24 hours', async (_trigger, triggerPurge) => {
  await downloadDocument();
  skipTime(DAY_MS);

  await triggerPurge();

  expect(getTexts()).toContain(t('files.expiredBody'));
  expect(await phone.device.files.list()).toEqual([]);
  expect((await readStoredData()).shareFiles).toEqual([]);
});

test('a file that the system has cleared is no longer offered', async () => {
  const { id, localPath } = await seedShareFile();
  await phone.device.files.delete(localPath);

  await launchApp(`/file/${id}`);

  expect(getTexts()).toContain(t('files.expiredTitle'));
});

test('a download that cannot be written leaves no record, and a retry saves it', async () => {
  phone.failingStorageArea = 'files';
  await downloadDocument();
  expect(await readStoredData()).toMatchObject({ requests: [], shareFiles: [] });
  phone.failingStorageArea = undefined;

  await press(t('common.retry'));

  expect(getTexts()).toContain(t('files.readyTitle'));
  expect(server.authority.listReports()).toHaveLength(1);
});
