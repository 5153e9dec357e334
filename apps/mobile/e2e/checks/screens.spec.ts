import { expect } from '@playwright/test';
import { LANGUAGE_CODES } from '../../src/shared/i18n/languages';
import { SCREEN_STATES } from '../catalogue';
import { reachState } from '../catalogue/screen-state';
import { DevServer } from '../support/dev-server';
import { openPhone, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { getTopLayer, waitForLayout } from '../support/rendering';
import { findSeriousViolations } from './accessibility-violations';
import { findSmallControls, findUnreachableControls } from './control-faults';
import { applyFontScale, switchLanguage } from './display-settings';
import { findTextFaults } from './text-faults';

const SMALL_SCREEN = { width: 320, height: 568 };
const KEYBOARD_HEIGHT = 253;

test.use({ viewport: SMALL_SCREEN });

for (const [name, state] of SCREEN_STATES) {
  test.describe(name, () => {
    // Reaching a state takes longer than checking it, so these tests share one phone and run in order.
    test.describe.configure({ mode: 'default' });
    const initialLanguage = state.isEnglishOnly ? 'en' : 'ml';
    let server: DevServer;
    let phone: Phone;

    test.beforeAll(async ({ browser }) => {
      server = new DevServer();
      await server.waitUntilListening();
      phone = await openPhone(browser, server, initialLanguage);
      await reachState(phone, state);
      await waitForLayout(phone.page);
    });

    test.afterAll(async () => {
      await server.stop();
      await phone.close();
    });

    test('has controls of at least 44 by 44', async () => {
      expect(await findSmallControls(phone.page)).toEqual([]);
    });

    test('has no serious accessibility violation', async () => {
      expect(await findSeriousViolations(phone.page)).toEqual([]);
    });

    // The themes differ in colours only, so no other rule can give another result.
    test('has enough contrast in the dark theme', async () => {
      await phone.page.emulateMedia({ colorScheme: 'dark' });
      await waitForLayout(phone.page);

      expect(await findSeriousViolations(phone.page, ['color-contrast'])).toEqual([]);
    });

    if (!state.hasFixedLanguage) {
      test('fits 320 wide in every language', async () => {
        const faults = [];
        for (const language of state.isEnglishOnly ? (['en'] as const) : LANGUAGE_CODES) {
          await switchLanguage(phone, language);
          await waitForLayout(phone.page);
          faults.push(...(await findTextFaults(phone)));
        }

        await phone.expectText(state.expectedKey);
        expect(faults).toEqual([]);
      });
    }

    // These come last, because the text stays enlarged.
    test.describe('with 200% text', () => {
      test.beforeAll(async () => {
        await switchLanguage(phone, initialLanguage);
        await applyFontScale(phone.page, 2);
      });

      test('clips no text', async () => {
        // At this size, a long word is wider than the screen and has to break.
        expect((await findTextFaults(phone)).filter((fault) => !fault.includes('broken word'))).toEqual([]);
      });

      test('scenario 7: every control is reachable with the keyboard open', async () => {
        const hasTextField = (await getTopLayer(phone.page).getByRole('textbox').count()) > 0;
        const height = SMALL_SCREEN.height - (hasTextField ? KEYBOARD_HEIGHT : 0);

        await phone.page.setViewportSize({ ...SMALL_SCREEN, height });
        await waitForLayout(phone.page);

        expect(await findUnreachableControls(phone.page)).toEqual([]);
      });
    });
  });

  if (!state.hasFixedLanguage) continue;
  for (const language of LANGUAGE_CODES) {
    test(`${name} fits 320 wide in language ${language}`, async ({ phone }) => {
      phone.language = language;

      await reachState(phone, state);
      await waitForLayout(phone.page);

      expect(await findTextFaults(phone)).toEqual([]);
    });
  }
}
