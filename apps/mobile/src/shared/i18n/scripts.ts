import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoNaskhArabic_400Regular } from '@expo-google-fonts/noto-naskh-arabic/400Regular';
import { NotoNaskhArabic_700Bold } from '@expo-google-fonts/noto-naskh-arabic/700Bold';
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_700Bold } from '@expo-google-fonts/noto-sans-bengali/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { NotoSansGujarati_400Regular } from '@expo-google-fonts/noto-sans-gujarati/400Regular';
import { NotoSansGujarati_700Bold } from '@expo-google-fonts/noto-sans-gujarati/700Bold';
import { NotoSansGurmukhi_400Regular } from '@expo-google-fonts/noto-sans-gurmukhi/400Regular';
import { NotoSansGurmukhi_700Bold } from '@expo-google-fonts/noto-sans-gurmukhi/700Bold';
import { NotoSansKannada_400Regular } from '@expo-google-fonts/noto-sans-kannada/400Regular';
import { NotoSansKannada_700Bold } from '@expo-google-fonts/noto-sans-kannada/700Bold';
import { NotoSansMalayalam_400Regular } from '@expo-google-fonts/noto-sans-malayalam/400Regular';
import { NotoSansMalayalam_700Bold } from '@expo-google-fonts/noto-sans-malayalam/700Bold';
import { NotoSansOriya_400Regular } from '@expo-google-fonts/noto-sans-oriya/400Regular';
import { NotoSansOriya_700Bold } from '@expo-google-fonts/noto-sans-oriya/700Bold';
import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_700Bold } from '@expo-google-fonts/noto-sans-tamil/700Bold';
import { NotoSansTelugu_400Regular } from '@expo-google-fonts/noto-sans-telugu/400Regular';
import { NotoSansTelugu_700Bold } from '@expo-google-fonts/noto-sans-telugu/700Bold';
import { loadAsync } from 'expo-font';

export type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold';

interface ScriptDefinition {
  fonts: Partial<Record<FontWeight, number>>;
  /** Line height as a multiple of the font size. */
  lineHeight: number;
  /** Typical word width relative to English; grids use it to choose their column count. */
  widthFactor: number;
  /** Evens out how large the scripts look at one font size. */
  sizeFactor: number;
}

export const SCRIPTS = {
  latin: {
    fonts: {
      regular: Inter_400Regular,
      medium: Inter_500Medium,
      semibold: Inter_600SemiBold,
      bold: Inter_700Bold,
    },
    lineHeight: 1.35,
    widthFactor: 1,
    sizeFactor: 1,
  },
  arabic: {
    fonts: { regular: NotoNaskhArabic_400Regular, bold: NotoNaskhArabic_700Bold },
    lineHeight: 1.7,
    widthFactor: 1,
    sizeFactor: 1.1,
  },
  bengali: {
    fonts: { regular: NotoSansBengali_400Regular, bold: NotoSansBengali_700Bold },
    lineHeight: 1.6,
    widthFactor: 1,
    sizeFactor: 1,
  },
  devanagari: {
    fonts: { regular: NotoSansDevanagari_400Regular, bold: NotoSansDevanagari_700Bold },
    lineHeight: 1.6,
    widthFactor: 1,
    sizeFactor: 1,
  },
  gujarati: {
    fonts: { regular: NotoSansGujarati_400Regular, bold: NotoSansGujarati_700Bold },
    lineHeight: 1.6,
    widthFactor: 1,
    sizeFactor: 1,
  },
  gurmukhi: {
    fonts: { regular: NotoSansGurmukhi_400Regular, bold: NotoSansGurmukhi_700Bold },
    lineHeight: 1.6,
    widthFactor: 1,
    sizeFactor: 1,
  },
  kannada: {
    fonts: { regular: NotoSansKannada_400Regular, bold: NotoSansKannada_700Bold },
    lineHeight: 1.6,
    widthFactor: 1.1,
    sizeFactor: 1,
  },
  malayalam: {
    fonts: { regular: NotoSansMalayalam_400Regular, bold: NotoSansMalayalam_700Bold },
    lineHeight: 1.6,
    widthFactor: 1.2,
    sizeFactor: 0.93,
  },
  oriya: {
    fonts: { regular: NotoSansOriya_400Regular, bold: NotoSansOriya_700Bold },
    lineHeight: 1.6,
    widthFactor: 1,
    sizeFactor: 1,
  },
  tamil: {
    fonts: { regular: NotoSansTamil_400Regular, bold: NotoSansTamil_700Bold },
    lineHeight: 1.6,
    widthFactor: 1.2,
    sizeFactor: 0.93,
  },
  telugu: {
    fonts: { regular: NotoSansTelugu_400Regular, bold: NotoSansTelugu_700Bold },
    lineHeight: 1.6,
    widthFactor: 1.1,
    sizeFactor: 1,
  },
} satisfies Record<string, ScriptDefinition>;

export type Script = keyof typeof SCRIPTS;

const FALLBACK_WEIGHTS: Record<FontWeight, FontWeight> = {
  regular: 'regular',
  medium: 'regular',
  semibold: 'bold',
  bold: 'bold',
};

/** Android ignores `fontWeight` for a loaded font, so each weight is its own family. */
export function getFontFamily(script: Script, weight: FontWeight): string {
  return `${script}-${weight in SCRIPTS[script].fonts ? weight : FALLBACK_WEIGHTS[weight]}`;
}

export function loadScriptFonts(script: Script): Promise<void> {
  const families = Object.entries(SCRIPTS[script].fonts).map(([weight, font]) => [
    `${script}-${weight}`,
    font,
  ]);
  return loadAsync(Object.fromEntries(families));
}
