import type { ReactElement } from 'react';
// eslint-disable-next-line no-restricted-imports -- This is the one wrapper of the native component.
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { getFontFamily, SCRIPTS, type FontWeight, type Script } from '../i18n/scripts';
import { useLanguage } from '../i18n/use-language';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme-context';

const VARIANTS = {
  display: { fontSize: 42, weight: 'bold' },
  digit: { fontSize: 27, weight: 'medium' },
  title: { fontSize: 22, weight: 'bold' },
  heading: { fontSize: 18, weight: 'bold' },
  action: { fontSize: 16, weight: 'semibold' },
  body: { fontSize: 15, weight: 'regular' },
  label: { fontSize: 14, weight: 'semibold' },
  meta: { fontSize: 13, weight: 'regular' },
  tab: { fontSize: 12, weight: 'medium' },
} satisfies Record<string, { fontSize: number; weight: FontWeight }>;

const LEFT_TO_RIGHT_MARK = '\u200e';
const RIGHT_TO_LEFT_MARK = '\u200f';

export interface TextProps extends Omit<NativeTextProps, 'children'> {
  children: string;
  variant?: keyof typeof VARIANTS;
  weight?: FontWeight;
  color?: ColorName;
  /** The default is the display language's script. Pass `latin` for numbers, codes and English values. */
  script?: Script;
  isCentered?: boolean;
  /** Gives every digit one width, so that a changing code or timer does not shift. */
  isTabular?: boolean;
}

export function Text({
  children,
  variant = 'body',
  weight,
  color = 'foreground',
  script,
  isCentered,
  isTabular,
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const language = useLanguage();
  const textScript = script ?? language.script;
  const { sizeFactor, lineHeight } = SCRIPTS[textScript];
  const fontSize = Math.max(
    VARIANTS.tab.fontSize,
    Math.round(2 * sizeFactor * VARIANTS[variant].fontSize) / 2,
  );
  // A paragraph takes its direction from its first strong character, which a mark fixes.
  const directionMark = textScript === 'arabic' ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK;

  return (
    <NativeText
      // On native, `left` is the start side.
      className={`${isCentered ? 'text-center' : 'text-left'} ${className}`}
      style={[
        {
          color: colors[color],
          fontFamily: getFontFamily(textScript, weight ?? VARIANTS[variant].weight),
          fontSize,
          lineHeight: Math.ceil(fontSize * lineHeight),
          fontVariant: isTabular ? ['tabular-nums'] : undefined,
        },
        style,
      ]}
      {...props}
    >
      {language.direction === 'rtl' ? directionMark + children : children}
    </NativeText>
  );
}
