import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import type { TranslationKey } from '../../src/shared/i18n/i18n';
import type { Phone } from './phone';

export const SHARE_CODE = 'K7m2';
export const WRONG_SHARE_CODE = 'K7m3';

/** Runs an independent tool. A tool that is not installed throws, so that it cannot pass as a rejection. */
export function runTool(command: string, args: string[]) {
  const { error, status, stdout, stderr } = spawnSync(command, args, { encoding: 'utf8' });
  if (error) throw error;
  return { exitCode: status, output: stdout + stderr };
}

/** Presses the button that opens the share sheet, which is a download in the preview. Returns the file's path. */
export async function saveSharedFile(phone: Phone, buttonKey: TranslationKey = 'files.share') {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.press(buttonKey)]);
  const filePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  return filePath;
}

export function decryptPdf(pdfPath: string, password: string) {
  const decryptedPath = `${pdfPath}.decrypted.pdf`;
  return {
    decryptedPath,
    ...runTool('qpdf', [`--password=${password}`, '--decrypt', pdfPath, decryptedPath]),
  };
}

export function readPdfText(pdfPath: string) {
  const { decryptedPath, exitCode, output } = decryptPdf(pdfPath, SHARE_CODE);
  expect(exitCode, output).toBe(0);
  return runTool('pdftotext', [decryptedPath, '-']).output;
}

export function extractZip(zipPath: string, password: string) {
  const outputDirectory = `${zipPath}.${password}`;
  return { outputDirectory, ...runTool('7z', ['x', `-p${password}`, `-o${outputDirectory}`, zipPath]) };
}

/** Extracts the one file of the archive at `zipPath`, and returns its path. */
export function extractOnlyFile(zipPath: string) {
  const { outputDirectory, exitCode, output } = extractZip(zipPath, SHARE_CODE);
  expect(exitCode, output).toBe(0);
  const fileNames = readdirSync(outputDirectory);
  expect(fileNames).toHaveLength(1);
  return path.join(outputDirectory, ...fileNames);
}
