import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../../shared/components/button';
import { TabHeader } from '../../../shared/components/header';
import { RetryNotice } from '../../../shared/components/retry-notice';
import { OfflineBanner, Screen, ScreenFrame, useContentPadding } from '../../../shared/components/screen';
import { ScreenMessage } from '../../../shared/components/screen-message';
import { ConfirmationSheet } from '../../../shared/components/sheet';
import { useRuntime, useStoredData } from '../../../shared/runtime/runtime-context';
import { useRetryableAction, useToastAction } from '../../../shared/runtime/use-toast';
import { RequestCard } from '../components/request-card';
import { RequestRow } from '../components/request-row';
import { refreshRequests, removeRequest, sortNewestFirst } from '../lib/requests';

function openTracking(): void {
  router.navigate('/track');
}

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const padding = useContentPadding(true);
  const storedRequests = useStoredData((data) => data.requests);
  const requests = useMemo(() => sortNewestFirst(storedRequests), [storedRequests]);
  const { selected } = useLocalSearchParams<{ selected?: string }>();
  const expandedRequest = requests.find(({ requestNumber }) => requestNumber === selected) ?? requests[0];
  const [requestIdToRemove, setRequestIdToRemove] = useState<string>();

  const refresh = useRetryableAction(() => refreshRequests(runtime, expandedRequest?.id));
  const removal = useToastAction((requestId: string) => {
    setRequestIdToRemove(undefined);
    return removeRequest(runtime, requestId);
  });

  const header = (
    <TabHeader title={t('requests.title')}>
      {expandedRequest ? (
        <IconButton
          icon={RefreshCw}
          background="fill"
          label={t('requests.refresh')}
          onPress={refresh.run}
          isLoading={refresh.isPending}
        />
      ) : null}
      <IconButton icon={Search} background="fill" label={t('requests.trackTitle')} onPress={openTracking} />
    </TabHeader>
  );

  if (!expandedRequest) {
    return (
      <Screen isTab header={header}>
        <ScreenMessage icon={Inbox} title={t('requests.emptyTitle')} body={t('requests.emptyBody')}>
          <Button variant="soft" label={t('requests.track')} onPress={openTracking} />
        </ScreenMessage>
      </Screen>
    );
  }
  return (
    <ScreenFrame header={header}>
      <FlashList
        data={requests}
        extraData={expandedRequest.id}
        keyExtractor={({ id }) => id}
        getItemType={({ id }) => (id === expandedRequest.id ? 'card' : 'row')}
        renderItem={({ item }) =>
          item.id === expandedRequest.id ? (
            <RequestCard request={item} onRemove={() => setRequestIdToRemove(item.id)} />
          ) : (
            <RequestRow request={item} onPress={() => router.setParams({ selected: item.requestNumber })} />
          )
        }
        ListHeaderComponent={
          <>
            <OfflineBanner message={t('requests.offline')} className="pb-2" />
            <RetryNotice error={refresh.error} onRetry={refresh.run} />
          </>
        }
        // A new request is inserted at the top and must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={refresh.isPending}
        onRefresh={refresh.run}
        contentContainerStyle={{ ...padding, paddingTop: 6 }}
      />
      {requestIdToRemove ? (
        <ConfirmationSheet
          icon={Trash2}
          title={t('requests.removeTitle')}
          body={t('requests.removeBody')}
          confirmLabel={t('profiles.delete')}
          onConfirm={() => removal.run(requestIdToRemove)}
          onClose={() => setRequestIdToRemove(undefined)}
        />
      ) : null}
    </ScreenFrame>
  );
}
