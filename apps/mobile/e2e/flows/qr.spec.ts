import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { modifyClaim169Field } from '../../test/qr-fixtures';
import { drawQrCode, grantCamera, pickImage } from '../support/device';
import { decodeQrCode, test, writeCameraFrame } from '../support/fake-camera';
import { extractOnlyFile, extractZip, saveSharedFile, SHARE_CODE, WRONG_SHARE_CODE } from '../support/files';
import { goOffline } from '../support/network';
import type { Phone } from '../support/phone';
import { MEERA } from '../support/residents';
import { readStoredData } from '../support/seed';

async function captureQrCode(phone: Phone, preset: 'full' | 'ageOver18') {
  await phone.launchAsHolder('/qr');
  await phone.getControl('radio', `qr.presets.${preset}`).click();
  await phone.expectText(`qr.hidden.${preset}`);
  return phone.getControl('img', 'qr.image').screenshot();
}

/** Launches online once, for the server's keys, then scans after an offline restart. */
async function scanOffline(phone: Phone) {
  await phone.launch();
  await expect.poll(() => readStoredData(phone.page)).toHaveProperty('settings.trustedKeys');
  await goOffline(phone);
  await grantCamera(phone);
  await phone.restart('/scan');
}

async function createShareFile(phone: Phone, kind: 'qr' | 'ekyc') {
  await phone.launchAsHolder('/share');
  await phone.getControl('radio', `files.kinds.${kind}`).click();
  await phone.fill('fields.shareCode', SHARE_CODE);
  return saveSharedFile(phone, 'files.create');
}

test.use({ deviceScaleFactor: 2 });

test("the code on one phone is Valid through another's camera, offline", async ({ phone, cameraPhone }) => {
  writeCameraFrame(await captureQrCode(phone, 'full'));

  await scanOffline(cameraPhone);

  await cameraPhone.expectText('scan.statuses.valid');
  await expect(cameraPhone.getVisibleText(MEERA.name)).toBeVisible();
  await expect(cameraPhone.getVisibleText(MEERA.street)).toBeVisible();
});

test('the same code with one field changed is Tampered, and shows no field', async ({
  phone,
  cameraPhone,
}) => {
  const qrPayload = await decodeQrCode(await captureQrCode(phone, 'full'));
  writeCameraFrame(await drawQrCode(modifyClaim169Field(qrPayload, 'Meera', 'Veera')));

  await scanOffline(cameraPhone);

  await cameraPhone.expectText('scan.statuses.tampered');
  await expect(cameraPhone.getVisibleText('Krishnan')).toBeHidden();
});

test('a gallery picture of the age code proves the age without the name', async ({ phone, secondPhone }) => {
  const picture = await captureQrCode(phone, 'ageOver18');
  await secondPhone.launch('/scan');

  await pickImage(secondPhone, picture);

  await secondPhone.expectText('qr.over18');
  await expect(secondPhone.getVisibleText(MEERA.name)).toBeHidden();
});

test('a shared QR file opens with its share code, and its picture is Valid', async ({
  phone,
  secondPhone,
}) => {
  const picturePath = extractOnlyFile(await createShareFile(phone, 'qr'));
  await secondPhone.launch('/scan');

  await pickImage(secondPhone, readFileSync(picturePath));

  await secondPhone.expectText('scan.statuses.valid');
});

test('7-Zip rejects another share code for a shared QR file', async ({ phone }) => {
  const zipPath = await createShareFile(phone, 'qr');

  expect(extractZip(zipPath, WRONG_SHARE_CODE).output).toContain('Wrong password');
});

test('a shared eKYC file opens with its share code', async ({ phone }) => {
  const xmlPath = extractOnlyFile(await createShareFile(phone, 'ekyc'));

  expect(readFileSync(xmlPath, 'utf8')).toContain(MEERA.name);
});
