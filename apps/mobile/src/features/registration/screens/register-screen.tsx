import { router, useLocalSearchParams } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackGuard } from '../../../shared/components/back-guard';
import { Screen } from '../../../shared/components/screen';
import { useRuntime } from '../../../shared/runtime/runtime-context';
import { useToast } from '../../../shared/runtime/use-toast';
import type { Profile } from '../../../shared/storage/records';
import { PinCreation } from '../../app-lock/components/pin-creation';
import { useProfile, useProfiles } from '../../profiles/lib/profiles';
import { FlowHeader, ServiceFlow } from '../../services/components/service-flow';
import { REGISTRATION_DEFINITION, saveFirstProfile } from '../lib/registration';

export function RegisterScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showSuccess } = useToast();
  const replacedProfile = useProfile(useLocalSearchParams<{ profileId?: string }>().profileId);
  const [unsavedProfile, setUnsavedProfile] = useState<Profile>();
  const hasProfiles = useProfiles().length > 0;
  const title = t('profiles.add');

  function finishRegistration(): void {
    showSuccess(t('profiles.registered'));
    router.dismissTo('/identity');
  }

  if (unsavedProfile) {
    return (
      <Screen header={<FlowHeader title={title} definition={REGISTRATION_DEFINITION} />}>
        <BackGuard hasUnsavedInput />
        <PinCreation
          onCreate={(pin) => saveFirstProfile(runtime, unsavedProfile, pin).then(finishRegistration)}
        />
      </Screen>
    );
  }
  return (
    <ServiceFlow
      // "Forgot PIN" removes the guard together with the profiles, and must clear a typed number too.
      key={String(hasProfiles)}
      definition={REGISTRATION_DEFINITION}
      initialIdentifier={replacedProfile?.identityNumber}
      onOutcome={({ profile, needsPin }) => (needsPin ? setUnsavedProfile(profile) : finishRegistration())}
      title={title}
      icon={IdCard}
      hint={t('profiles.registerHint')}
    />
  );
}
