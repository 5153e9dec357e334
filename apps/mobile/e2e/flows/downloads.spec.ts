import { readFileSync, writeFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import {
  decryptPdf,
  extractOnlyFile,
  extractZip,
  readPdfText,
  runTool,
  saveSharedFile,
  SHARE_CODE,
  WRONG_SHARE_CODE,
} from '../support/files';
import { test } from '../support/fixtures';
import { completeForm } from '../support/forms';
import type { Phone } from '../support/phone';
import { MEERA } from '../support/residents';

const GROUPED_NUMBER = '9999 0118 4821';

async function openService(phone: Phone, serviceId: 'document' | 'ekyc') {
  await phone.launch();
  await phone.press(`services.titles.${serviceId}`);
  await phone.fill('fields.shareCode', SHARE_CODE);
}

async function downloadFile(phone: Phone, serviceId: 'document' | 'ekyc', identifier?: string) {
  await openService(phone, serviceId);
  await completeForm(phone, identifier);
  return saveSharedFile(phone);
}

test('a guest downloads the masked document by identity number', async ({ phone }) => {
  const text = readPdfText(await downloadFile(phone, 'document'));

  expect(text).toContain(MEERA.name);
  expect(text).toContain('4821');
  expect(text).not.toContain(GROUPED_NUMBER);
});

test('a guest downloads the document by enrolment ID', async ({ phone, server }) => {
  const { enrolmentId } = await server.getResident(MEERA.identityNumber);

  const pdfPath = await downloadFile(phone, 'document', enrolmentId);

  expect(readPdfText(pdfPath)).toContain(MEERA.name);
});

test('the document shows the full number when masking is off', async ({ phone }) => {
  await openService(phone, 'document');

  await phone.getRow('switch', 'fields.isMasked').click();
  await completeForm(phone);

  expect(readPdfText(await saveSharedFile(phone))).toContain(GROUPED_NUMBER);
});

test('qpdf rejects another share code for the document', async ({ phone }) => {
  const pdfPath = await downloadFile(phone, 'document');

  expect(decryptPdf(pdfPath, WRONG_SHARE_CODE).output).toContain('invalid password');
});

test("a guest's eKYC file holds the name and not the full number", async ({ phone }) => {
  const xml = readFileSync(extractOnlyFile(await downloadFile(phone, 'ekyc')), 'utf8');

  expect(xml).toContain(MEERA.name);
  expect(xml).not.toContain(MEERA.identityNumber);
});

test("xmlsec1 verifies the eKYC file with the server's certificate", async ({ phone, server }) => {
  const xmlPath = extractOnlyFile(await downloadFile(phone, 'ekyc'));
  const certificatePath = test.info().outputPath('signer.der');
  writeFileSync(certificatePath, server.readEkycCertificate());

  const { exitCode, output } = runTool('xmlsec1', ['--verify', '--trusted-der', certificatePath, xmlPath]);

  expect(exitCode, output).toBe(0);
});

test('7-Zip rejects another share code for the eKYC file', async ({ phone }) => {
  const zipPath = await downloadFile(phone, 'ekyc');

  expect(extractZip(zipPath, WRONG_SHARE_CODE).output).toContain('Wrong password');
});

test('a downloaded file reopens from its request after a restart', async ({ phone }) => {
  await downloadFile(phone, 'document');

  await phone.restart('/requests');
  await phone.press('files.open');

  expect(readPdfText(await saveSharedFile(phone))).toContain(MEERA.name);
});
