import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../shared/components/header';
import { Screen } from '../../../shared/components/screen';
import { ListSkeleton } from '../../../shared/components/skeleton';
import { goBack } from '../../../shared/lib/navigation';
import { LanguageGrid } from '../components/language-grid';
import { useAreAllFontsLoaded } from '../lib/use-are-all-fonts-loaded';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.language')} />}>
      {useAreAllFontsLoaded() ? <LanguageGrid onSelected={goBack} /> : <ListSkeleton />}
    </Screen>
  );
}
