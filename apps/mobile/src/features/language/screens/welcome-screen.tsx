import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../../shared/components/screen';
import { AppMark } from '../../../shared/components/seal';
import { ListSkeleton } from '../../../shared/components/skeleton';
import { Text } from '../../../shared/components/text';
import { LanguageGrid } from '../components/language-grid';
import { useAreAllFontsLoaded } from '../lib/use-are-all-fonts-loaded';

// Shown before any language is chosen, so it does not come from the active catalogue.
const HINDI_TITLE = 'अपनी भाषा चुनें';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const areFontsLoaded = useAreAllFontsLoaded();
  return (
    <Screen>
      <View className="flex-row items-center gap-4">
        <AppMark size={52} />
        <View className="min-h-[54px] flex-1">
          <Text role="heading" variant="title">
            {t('language.title')}
          </Text>
          {areFontsLoaded ? (
            <Text color="muted" script="devanagari">
              {HINDI_TITLE}
            </Text>
          ) : null}
        </View>
      </View>
      {areFontsLoaded ? <LanguageGrid /> : <ListSkeleton />}
    </Screen>
  );
}
