import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../shared/components/icon';
import { Text } from '../../../shared/components/text';
import { activateLanguage } from '../../../shared/i18n/i18n';
import { LANGUAGE_CODES, LANGUAGES, type LanguageCode } from '../../../shared/i18n/languages';
import { playHaptic } from '../../../shared/lib/haptics';
import { useHasLargeText } from '../../../shared/lib/use-has-large-text';
import { useRuntime } from '../../../shared/runtime/runtime-context';
import { useToastAction } from '../../../shared/runtime/use-toast';

export function LanguageGrid({ onSelected }: { onSelected?: () => void }): ReactElement {
  const { t, i18n } = useTranslation();
  const { store } = useRuntime();
  const hasLargeText = useHasLargeText();
  const selection = useToastAction(async (language: LanguageCode) => {
    playHaptic('selection');
    await activateLanguage(i18n, language);
    await store.updateSettings({ language });
    onSelected?.();
  });

  return (
    <View role="radiogroup" aria-label={t('settings.language')} className="flex-row flex-wrap gap-2.5">
      {LANGUAGE_CODES.map((code) => {
        const { nativeName, script } = LANGUAGES[code];
        const translatedName = t(`language.names.${code}`);
        const isSelected = code === i18n.language;
        const widthClass = code === 'en' || hasLargeText ? 'basis-full' : 'basis-2/5';
        return (
          <Pressable
            key={code}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selection.run(code)}
            className={`min-h-16 grow justify-center rounded-field border px-4 py-3 active:opacity-60 ${widthClass} ${isSelected ? 'border-primary bg-primary-soft' : 'border-border bg-surface'}`}
          >
            <Text variant="heading" script={script} color={isSelected ? 'primary' : 'foreground'}>
              {nativeName}
            </Text>
            {translatedName === nativeName ? null : (
              <Text variant="meta" color="muted">
                {translatedName}
              </Text>
            )}
            {isSelected ? (
              <View className={`absolute end-3 ${code === 'en' ? '' : 'top-2'}`}>
                <Icon icon={Check} color="primary" size={20} />
              </View>
            ) : null}
          </Pressable>
        );
      })}
    </View>
  );
}
