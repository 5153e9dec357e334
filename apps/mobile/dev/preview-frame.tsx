import { useEffect, useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions, LogBox } from 'react-native';
import { activateLanguage } from '../src/shared/i18n/i18n';
import type { LanguageCode } from '../src/shared/i18n/languages';
import { useLanguage } from '../src/shared/i18n/use-language';

// react-native-progress passes the native `collapsable` prop to an SVG element.
LogBox.ignoreLogs([/non-boolean attribute `collapsable`/]);

// react-native-web always reports a fontScale of 1. Browser tests store another, which the next resize applies.
Dimensions.addEventListener('change', (dimensions) => {
  dimensions.window.fontScale = Number(localStorage.getItem('font-scale') ?? 1);
});

// On native, `textAlign: 'left'` means the start side, and an input or a backdrop has no focus ring.
const NATIVE_PARITY_CSS = `
  [dir='rtl'] .text-left { text-align: right; }
  input, [aria-hidden] { outline: none; }
`;

/** Gives the browser the direction and language that a phone takes from the root style. */
export function PreviewFrame({ children }: PropsWithChildren): ReactElement {
  const { i18n } = useTranslation();
  const { direction } = useLanguage();
  useLayoutEffect(() => {
    document.documentElement.dir = direction;
    document.documentElement.lang = i18n.language;
  }, [direction, i18n.language]);
  // Browser tests check one screen in every language without reaching it again.
  useEffect(() => {
    Object.assign(window, { activatePreviewLanguage: (code: LanguageCode) => activateLanguage(i18n, code) });
  }, [i18n]);
  return (
    <>
      <style>{NATIVE_PARITY_CSS}</style>
      {children}
    </>
  );
}
