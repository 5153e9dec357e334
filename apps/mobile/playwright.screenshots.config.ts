import { defineConfig } from '@playwright/test';
import { z } from 'zod';
import type { PhoneOptions } from './e2e/support/fixtures';
import baseConfig from './playwright.config';
import { LANGUAGE_CODES } from './src/shared/i18n/languages';

/** Each variable is a comma-separated list, and each combination of values gets its own directory. */
function parseList<Value>(schema: z.ZodType<Value>, list: string) {
  return z.array(schema).parse(list.split(','));
}

const languages = parseList(z.enum(LANGUAGE_CODES), process.env.SCREENSHOT_LANGUAGE ?? 'en');
const themes = parseList(z.enum(['light', 'dark']), process.env.SCREENSHOT_THEME ?? 'light');
const widths = parseList(z.coerce.number().int().positive(), process.env.SCREENSHOT_WIDTH ?? '390');

const ASPECT_RATIO = 390 / 844;

export default defineConfig<PhoneOptions>({
  ...baseConfig,
  testMatch: 'screenshots.ts',
  reporter: 'dot',
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: languages.flatMap((language) =>
    themes.flatMap((colorScheme) =>
      widths.map((width) => ({
        name: `${language}-${colorScheme}-${width}`,
        use: { language, colorScheme, viewport: { width, height: Math.round(width / ASPECT_RATIO) } },
      })),
    ),
  ),
});
