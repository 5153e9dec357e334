import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormInput } from '../../../shared/components/form-input';
import { Header } from '../../../shared/components/header';
import { Screen } from '../../../shared/components/screen';
import { SubmitButton } from '../../../shared/components/submit-button';
import { INPUT_FORMATS } from '../../../shared/lib/input-formats';
import { useTrackForm } from '../lib/use-track-form';

export function TrackScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, submission } = useTrackForm();
  return (
    <Screen
      header={<Header title={t('requests.trackTitle')} />}
      offlineMessage={t('errors.offline')}
      footer={
        <SubmitButton
          label={t('requests.trackSubmit')}
          onPress={submission.run}
          isLoading={submission.isPending}
          error={submission.error}
        />
      }
    >
      <FormInput
        control={control}
        name="requestNumber"
        label={t('fields.requestNumber')}
        hint={t('validation.invalidRequestNumber')}
        format={INPUT_FORMATS.requestNumber}
        enterKeyHint="search"
        onSubmitEditing={() => submission.run()}
        autoFocus
      />
    </Screen>
  );
}
