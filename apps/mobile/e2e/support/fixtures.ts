import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import type { LanguageCode } from '../../src/shared/i18n/languages';
import { DevServer } from './dev-server';
import { Phone } from './phone';
import { startPreviewServer } from './preview-server';

export interface PhoneOptions {
  language: LanguageCode;
  /** A Go duration. By default, a request keeps its first status for the whole test. */
  requestStepInterval: string;
}

interface TestFixtures {
  /** A server with its own empty database, so that tests share no cooldown, lock or registration. */
  server: DevServer;
  phone: Phone;
}

export const test = base.extend<PhoneOptions & TestFixtures, { previewUrl: string }>({
  language: ['en', { option: true }],
  requestStepInterval: ['1h', { option: true }],

  previewUrl: [
    async ({ browserName: _ }, provide) => {
      const previewServer = await startPreviewServer();
      await provide(previewServer.url);
      previewServer.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  server: async ({ requestStepInterval }, provide) => {
    const dataDirectory = await mkdtemp(path.join(tmpdir(), 'mohar-e2e-'));
    const server = new DevServer(dataDirectory, requestStepInterval);
    try {
      await server.waitUntilListening();
      await provide(server);
    } finally {
      await server.stop();
      await rm(dataDirectory, { recursive: true });
    }
  },

  phone: async ({ server, page, language }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(new Phone(page, server, language));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});
