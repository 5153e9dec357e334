import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../src/shared/i18n/use-language';

// On native, `textAlign: 'left'` means the start side, and an input has no focus ring.
const NATIVE_PARITY_CSS = `
  [dir='rtl'] .text-left { text-align: right; }
  input { outline: none; }
`;

/** Gives the browser the direction and language that a phone takes from the root style. */
export function PreviewFrame({ children }: PropsWithChildren): ReactElement {
  const { i18n } = useTranslation();
  const { direction } = useLanguage();
  useLayoutEffect(() => {
    document.documentElement.dir = direction;
    document.documentElement.lang = i18n.language;
  }, [direction, i18n.language]);
  return (
    <>
      <style>{NATIVE_PARITY_CSS}</style>
      {children}
    </>
  );
}
