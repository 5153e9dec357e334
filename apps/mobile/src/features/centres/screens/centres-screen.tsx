import { FlashList } from '@shopify/flash-list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button';
import { Header } from '../../../shared/components/header';
import { Screen, ScreenFrame, useContentPadding } from '../../../shared/components/screen';
import { ScreenMessage, ErrorScreenMessage } from '../../../shared/components/screen-message';
import { ListSkeleton } from '../../../shared/components/skeleton';
import { useIsOnline } from '../../../shared/runtime/runtime-context';
import { CentreRow } from '../components/centre-row';
import { CentreSearchControls } from '../components/centre-search-controls';
import { useCentreOrigin } from '../lib/use-centre-origin';
import { useCentreSearch } from '../lib/use-centre-search';

export function CentresScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const padding = useContentPadding(false);
  const [nameFilter, setNameFilter] = useState('');
  const originState = useCentreOrigin();
  const search = useCentreSearch(originState.origin, nameFilter);
  const header = <Header title={t('centres.title')} />;

  function renderEmptyList(): ReactElement {
    if (search.isLoading) return <ListSkeleton />;
    if (search.centres)
      return <ScreenMessage icon={Search} title={t('centres.emptyTitle')} body={t('centres.emptyBody')} />;
    if (search.error) return <ErrorScreenMessage error={search.error} onRetry={search.retry} />;
    return originState.isPinCodeMode ? (
      <ScreenMessage icon={MapPin} title={t('centres.pinCodeTitle')} body={t('centres.pinCodeBody')} />
    ) : (
      <ListSkeleton />
    );
  }

  if (!isOnline && !search.cache) {
    return (
      <Screen header={header}>
        <ScreenMessage icon={WifiOff} tone="warning" body={t('errors.offline')} />
      </Screen>
    );
  }
  if (isOnline && originState.permission.status === 'notAsked' && !originState.isPinCodeMode) {
    return (
      <Screen header={header}>
        <ScreenMessage icon={MapPin} title={t('centres.permissionTitle')} body={t('centres.permissionBody')}>
          <Button
            icon={LocateFixed}
            label={t('centres.useLocation')}
            onPress={originState.switchToLocation}
          />
          <Button variant="link" label={t('centres.usePinCode')} onPress={originState.switchToPinCode} />
        </ScreenMessage>
      </Screen>
    );
  }
  return (
    <ScreenFrame header={header}>
      <FlashList
        data={search.centres}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CentreRow centre={item} />}
        ListHeaderComponent={
          <CentreSearchControls
            originState={originState}
            search={search}
            nameFilter={nameFilter}
            onNameFilterChange={setNameFilter}
          />
        }
        ListEmptyComponent={renderEmptyList()}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={padding}
      />
    </ScreenFrame>
  );
}
