import { expect, type Page } from '@playwright/test';
import type { TranslationKey } from '../../src/shared/i18n/i18n';
import type { LanguageCode } from '../../src/shared/i18n/languages';
import type { DevServer } from './dev-server';
import { buildStorageEntries, HOLDER, PIN, type Seed } from './seed';
import { buildTranslationPattern, type Placeholders } from './translations';

type Role = Parameters<Page['getByRole']>[0];

/** Drives one browser as a user drives one phone: by the role and the translated label of each control. */
export class Phone {
  readonly page: Page;
  readonly server: DevServer;
  language: LanguageCode;
  private readonly pageErrors: Error[] = [];

  constructor(page: Page, server: DevServer, language: LanguageCode) {
    this.page = page;
    this.server = server;
    this.language = language;
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  /** Fails if the app threw an uncaught error at any time. */
  async close() {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
    await this.page.context().close();
    expect(this.pageErrors, 'uncaught errors in the app').toEqual([]);
  }

  /** Installs `seed`, then launches the app at `path`. Later launches keep what the app has stored. */
  async launch(path = '/', seed: Seed = {}) {
    await this.page.addInitScript(
      (entries) => {
        if (localStorage.length > 0) return;
        for (const [key, value] of entries) localStorage.setItem(key, value);
      },
      await buildStorageEntries(this.server, this.language, seed),
    );
    await this.restart(path);
  }

  async launchAsHolder(protectedPath: string) {
    await this.launch(protectedPath, HOLDER);
    await this.enterPin();
  }

  async restart(path = '/') {
    await this.page.goto(path);
  }

  getPattern(key: TranslationKey, values?: Placeholders) {
    return buildTranslationPattern(this.language, key, values);
  }

  getControl(role: Role, key: TranslationKey, values?: Placeholders) {
    return this.page.getByRole(role, { name: this.getPattern(key, values) });
  }

  /** A row's name also holds its second line, so the row is found by its title. */
  getRow(role: Role, key: TranslationKey) {
    return this.page.getByRole(role).filter({ has: this.page.getByText(this.getPattern(key)) });
  }

  getVisibleText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getText(key: TranslationKey, values?: Placeholders) {
    return this.getVisibleText(this.getPattern(key, values));
  }

  /** Expects the translation of `key` on screen, as a text or as the label of an element. */
  async expectText(key: TranslationKey, values?: Placeholders) {
    const labelledElement = this.page.getByLabel(this.getPattern(key, values)).filter({ visible: true });
    await expect(this.getText(key, values).or(labelledElement).first(), `text of key=${key}`).toBeVisible();
  }

  /** Presses a button. An open sheet comes last in the document, so its button has priority. */
  async press(key: TranslationKey, values?: Placeholders) {
    await this.getControl('button', key, values).last().click();
  }

  async fill(key: TranslationKey, value: string) {
    await this.getControl('textbox', key).fill(value);
  }

  async openTab(key: TranslationKey) {
    await this.getControl('tab', key).click();
  }

  async enterPin(pin = PIN) {
    await this.expectText('pin.progress', { digitCount: 0 });
    for (const digit of pin) await this.page.getByRole('button', { name: digit, exact: true }).click();
  }
}
