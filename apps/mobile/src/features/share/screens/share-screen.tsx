import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import FileLock from 'lucide-react-native/icons/file-lock';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormInput } from '../../../shared/components/form-input';
import { Header } from '../../../shared/components/header';
import { Hint } from '../../../shared/components/notice';
import { Row } from '../../../shared/components/row';
import { Screen } from '../../../shared/components/screen';
import { SegmentedControl } from '../../../shared/components/segmented-control';
import { SubmitButton } from '../../../shared/components/submit-button';
import { Text } from '../../../shared/components/text';
import { useDateFormat } from '../../../shared/i18n/use-date-format';
import { INPUT_FORMATS } from '../../../shared/lib/input-formats';
import { useStoredData } from '../../../shared/runtime/runtime-context';
import { UnlockOffer } from '../../locks/components/unlock-offer';
import { RevokedNotice } from '../../profiles/components/revoked-notice';
import type { ProfileProps } from '../../profiles/components/with-active-profile';
import { DisclosureSummary } from '../../qr/components/disclosure-summary';
import { PresetSelector } from '../../qr/components/preset-selector';
import { useShareForm } from '../lib/use-share-form';

const FILE_ICONS = { qr: QrCode, ekyc: FileLock, document: FileDown };

function RecentFiles({ profile }: ProfileProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const shareFiles = useStoredData((data) => data.shareFiles).filter(
    ({ profileId }) => profileId === profile.id,
  );
  if (shareFiles.length === 0) return null;
  return (
    <View>
      <Text role="heading" variant="heading">
        {t('files.recent')}
      </Text>
      {shareFiles.reverse().map(({ id, kind, createdAt }) => (
        <Row
          key={id}
          icon={FILE_ICONS[kind]}
          title={t(kind === 'document' ? 'qr.presets.full' : `files.kinds.${kind}`)}
          meta={formatDateTime(createdAt)}
          onPress={() => router.push(`/file/${id}`)}
        />
      ))}
    </View>
  );
}

export function ShareScreen({ profile }: ProfileProps): ReactElement {
  const { t } = useTranslation();
  const { form, submission } = useShareForm(profile);
  const { control, setValue } = form;
  const [kind, preset] = useWatch({ control, name: ['kind', 'preset'] });

  return (
    <Screen
      header={<Header title={t('profiles.actions.share')} />}
      offlineMessage={t('errors.offline')}
      footer={
        <SubmitButton
          icon={Share2}
          label={t('files.create')}
          onPress={submission.run}
          isLoading={submission.isPending}
          isDisabled={profile.isRevoked}
          error={profile.isRevoked ? undefined : submission.error}
          errorAction={<UnlockOffer error={submission.error} isHolder onOpen={submission.clearError} />}
        />
      }
    >
      <RevokedNotice profile={profile} />
      <SegmentedControl
        label={t('profiles.actions.share')}
        options={['qr', 'ekyc']}
        getOptionLabel={(option) => t(`files.kinds.${option}`)}
        value={kind}
        onChange={(option) => setValue('kind', option)}
      />
      <Hint icon={FILE_ICONS[kind]} message={t(kind === 'qr' ? 'files.qrHint' : 'services.hints.ekyc')} />
      {kind === 'qr' ? (
        <PresetSelector profile={profile} value={preset} onChange={(option) => setValue('preset', option)} />
      ) : null}
      <DisclosureSummary profile={profile} preset={kind === 'qr' ? preset : 'full'} />
      <FormInput
        control={control}
        name="shareCode"
        label={t('fields.shareCode')}
        hint={t('fields.shareCodeHint')}
        format={INPUT_FORMATS.shareCode}
        enterKeyHint="done"
      />
      <RecentFiles profile={profile} />
    </Screen>
  );
}
