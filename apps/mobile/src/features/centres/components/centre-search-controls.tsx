import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/button';
import { Input } from '../../../shared/components/input';
import { Notice } from '../../../shared/components/notice';
import { RetryNotice } from '../../../shared/components/retry-notice';
import { OfflineBanner } from '../../../shared/components/screen';
import { Text } from '../../../shared/components/text';
import { useDateFormat } from '../../../shared/i18n/use-date-format';
import { INPUT_FORMATS } from '../../../shared/lib/input-formats';
import { useIsOnline } from '../../../shared/runtime/runtime-context';
import type { CentreOriginState } from '../lib/use-centre-origin';
import type { CentreSearch } from '../lib/use-centre-search';

interface CentreSearchControlsProps {
  originState: CentreOriginState;
  search: CentreSearch;
  nameFilter: string;
  onNameFilterChange: (nameFilter: string) => void;
}

export function CentreSearchControls({
  originState,
  search,
  nameFilter,
  onNameFilterChange,
}: CentreSearchControlsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { formatDateTime } = useDateFormat();
  const { origin, permission, isPinCodeMode, hasLocationFailed, pinCode } = originState;
  const isPinCodeInvalid = pinCode.length === INPUT_FORMATS.sixDigits.maxLength && !origin;

  function getOriginLabel(): string {
    if (search.cache) return t('centres.cached', { time: formatDateTime(search.cache.fetchedAt) });
    if (!origin) return '';
    return 'pin' in origin ? t('centres.nearPinCode', { pinCode: origin.pin }) : t('centres.nearYou');
  }

  return (
    <View className="gap-2.5">
      <OfflineBanner message={t('centres.offline')} />
      {permission.status === 'denied' && !search.centres ? (
        <Notice tone="primary" icon={MapPinOff} message={t('centres.denied')}>
          <Button variant="link" label={t('common.openSettings')} onPress={permission.openSettings} />
        </Notice>
      ) : null}
      {hasLocationFailed && !search.centres ? (
        <Notice tone="primary" icon={MapPinOff} message={t('centres.locationFailed')} />
      ) : null}
      {isPinCodeMode && isOnline ? (
        <Input
          icon={MapPin}
          label={t('fields.pinCode')}
          format={INPUT_FORMATS.sixDigits}
          value={pinCode}
          onChangeValue={originState.setPinCode}
          error={isPinCodeInvalid ? t('validation.invalidPinCode') : undefined}
        />
      ) : null}
      {origin || search.centres ? (
        <Input
          icon={Search}
          label={t('centres.filter')}
          format={INPUT_FORMATS.shortText}
          value={nameFilter}
          onChangeValue={onNameFilterChange}
          enterKeyHint="search"
        />
      ) : null}
      <View className="flex-row flex-wrap items-center justify-between gap-x-4">
        <Text color="muted" className="shrink">
          {getOriginLabel()}
        </Text>
        {isOnline ? (
          <Button
            variant="link"
            label={t(isPinCodeMode ? 'centres.useLocation' : 'centres.usePinCode')}
            onPress={isPinCodeMode ? originState.switchToLocation : originState.switchToPinCode}
          />
        ) : null}
      </View>
      {search.cache ? <RetryNotice error={search.error} onRetry={search.retry} /> : null}
    </View>
  );
}
