import { test as base, expect, type Browser } from '@playwright/test';
import type { LanguageCode } from '../../src/shared/i18n/languages';
import { DevServer } from './dev-server';
import { Phone } from './phone';
import { startPreviewServer } from './preview-server';
import { findLeakedSecrets, listSimulatorSecrets, recordSentSecrets } from './privacy-audit';

export interface PhoneOptions {
  language: LanguageCode;
  requestStepInterval: string | undefined;
}

interface TestFixtures {
  /** A server with its own empty database, so that tests share no cooldown, lock or registration. */
  server: DevServer;
  /** What the phones have sent. After each test, the server's log and database must hold none of it. */
  secrets: Set<string>;
  phone: Phone;
  /** Another phone on the same server. */
  secondPhone: Phone;
}

/** Opens a phone with its own storage, and with the context options of the running test. */
export async function openPhone(browser: Browser, server: DevServer, language: LanguageCode = 'en') {
  const context = await browser.newContext();
  return new Phone(await context.newPage(), server, language);
}

export const test = base.extend<PhoneOptions & TestFixtures, { previewUrl: string }>({
  language: ['en', { option: true }],
  requestStepInterval: [undefined, { option: true }],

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
    const server = new DevServer(requestStepInterval);
    await server.waitUntilListening();
    await provide(server);
    await server.stop();
  },

  secrets: async ({ server }, provide) => {
    const secrets = new Set<string>();
    await provide(secrets);
    const leakedSecrets = findLeakedSecrets(server, [...secrets, ...(await listSimulatorSecrets(server))]);
    expect(leakedSecrets, "secrets in the server's log or database").toEqual([]);
  },

  phone: async ({ server, secrets, page, language }, provide) => {
    recordSentSecrets(page, secrets);
    const phone = new Phone(page, server, language);
    await provide(phone);
    await phone.close();
  },

  secondPhone: async ({ server, secrets, browser }, provide) => {
    const phone = await openPhone(browser, server);
    recordSentSecrets(phone.page, secrets);
    await provide(phone);
    await phone.close();
  },
});
