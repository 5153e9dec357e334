import { router } from 'expo-router';
import FileCheck from 'lucide-react-native/icons/file-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '../../../shared/components/button';
import { CopyButton } from '../../../shared/components/copyable-value';
import { Hint, Notice } from '../../../shared/components/notice';
import { Panel } from '../../../shared/components/panel';
import { Text } from '../../../shared/components/text';
import { formatRequestNumber } from '../../../shared/lib/format';
import { getGuestRoute, getHolderFormRoute } from '../../../shared/lib/service-routes';
import { usePinState, useStoredData } from '../../../shared/runtime/runtime-context';
import type { ServiceRequest } from '../../../shared/storage/records';
import { isProfileRefreshDue } from '../../profiles/lib/refresh-profile';
import { useOpenProfile } from '../../profiles/lib/use-open-profile';
import { useRequestLabels } from '../lib/use-request-labels';
import { RequestTimeline } from './request-timeline';
import { StatusChip } from './status-chip';

/** What the user can do about the request in its current status. */
function NextStep({ request }: { request: ServiceRequest }): ReactElement | null {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const { profileId, shareFileId, type } = request;
  const hasFile = useStoredData(({ shareFiles }) => shareFiles.some(({ id }) => id === shareFileId));

  if (request.status === 'rejected') {
    const reopenForm = (): void =>
      profileId ? openProfile(profileId, getHolderFormRoute(type)) : router.navigate(getGuestRoute(type));
    return (
      <>
        <Notice
          tone="danger"
          message={t([`requests.reasons.${request.rejectionReason ?? 'other'}`, 'requests.reasons.other'])}
        />
        {request.rejectionReason === 'duplicateRequest' ? null : (
          <Button variant="soft" label={t('requests.submitAgain')} onPress={reopenForm} />
        )}
      </>
    );
  }
  if (profileId && isProfileRefreshDue(request)) {
    return (
      <Button
        variant="soft"
        icon={RefreshCw}
        label={t('profiles.refresh')}
        onPress={() => openProfile(profileId, '/profile?refresh=true')}
      />
    );
  }
  if (hasFile)
    return (
      <Button
        variant="soft"
        icon={FileCheck}
        label={t('files.open')}
        onPress={() => router.navigate(`/file/${shareFileId}`)}
      />
    );
  return shareFileId ? <Hint message={t('files.expiredBody')} /> : null;
}

export function RequestCard({
  request,
  onRemove,
}: {
  request: ServiceRequest;
  onRemove: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { title, timeText } = useRequestLabels(request);
  // Without the PIN, nobody can remove the only copy of a holder's request number.
  const isRemovable = usePinState(({ isUnlocked }) => isUnlocked) || !request.profileId;
  const suffix = request.identifierSuffix ? ` · ••••\u00a0${request.identifierSuffix}` : '';
  return (
    <Panel className="my-2 gap-3.5 pb-2">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text role="heading" variant="heading" className="shrink">
            {title}
          </Text>
          <StatusChip status={request.status} />
        </View>
        <View className="-mb-2 -me-3 flex-row items-center">
          <Text variant="meta" color="muted" script="latin" className="flex-1">
            {formatRequestNumber(request.requestNumber) + suffix}
          </Text>
          <CopyButton value={request.requestNumber} />
        </View>
      </View>
      <RequestTimeline request={request} />
      <NextStep request={request} />
      <View className="-me-3 min-h-11 flex-row items-center">
        <Text variant="meta" color="muted" className="flex-1">
          {timeText}
        </Text>
        {isRemovable ? (
          <IconButton icon={Trash2} color="muted" label={t('requests.remove')} onPress={onRemove} />
        ) : null}
      </View>
    </Panel>
  );
}
