import { useWindowDimensions } from 'react-native';
import { SCRIPTS } from '../i18n/scripts';
import { useLanguage } from '../i18n/use-language';

const MIN_TEXT_WIDTH = 310;

/** Reports whether the width, the text size and the script leave too little room for side-by-side labels. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const { script } = useLanguage();
  return width / (fontScale * SCRIPTS[script].widthFactor) < MIN_TEXT_WIDTH;
}
