import { useEffect, useState } from 'react';
import { LANGUAGES } from '../../../shared/i18n/languages';
import { loadScriptFonts } from '../../../shared/i18n/scripts';

/** Text that renders before its font has loaded keeps the system font on native. */
export function useAreAllFontsLoaded(): boolean {
  const [areFontsLoaded, setAreFontsLoaded] = useState(false);
  useEffect(() => {
    const fontLoads = Object.values(LANGUAGES).map(({ script }) => loadScriptFonts(script));
    void Promise.allSettled(fontLoads).then(() => setAreFontsLoaded(true));
  }, []);
  return areFontsLoaded;
}
