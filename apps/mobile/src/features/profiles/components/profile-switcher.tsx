import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '../../../shared/components/button';
import { Icon } from '../../../shared/components/icon';
import { Photo } from '../../../shared/components/photo';
import { Sheet } from '../../../shared/components/sheet';
import { Text } from '../../../shared/components/text';
import { playHaptic } from '../../../shared/lib/haptics';
import { useRuntime } from '../../../shared/runtime/runtime-context';
import { useToastAction } from '../../../shared/runtime/use-toast';
import { activateProfile, getPhotoUri, getShortName, MAX_PROFILE_COUNT, useProfiles } from '../lib/profiles';
import { ProfileRow } from './profile-row';
import type { ProfileProps } from './with-active-profile';

export function ProfileSwitcher({
  profile: activeProfile,
  isNameVisible = true,
}: ProfileProps & { isNameVisible?: boolean }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const profiles = useProfiles();
  const [isOpen, setIsOpen] = useState(false);
  const selection = useToastAction(async (profileId: string) => {
    playHaptic('selection');
    setIsOpen(false);
    await activateProfile(runtime, profileId);
  });

  function openRegistration(): void {
    setIsOpen(false);
    router.navigate('/register');
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('profiles.switch')}
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-row items-center gap-2 self-center rounded-full bg-fill pe-3 ps-2 active:opacity-60"
      >
        <Photo uri={getPhotoUri(activeProfile)} width={28} isRound />
        {isNameVisible ? (
          <Text variant="label" script="latin">
            {getShortName(activeProfile.name)}
          </Text>
        ) : null}
        <Icon icon={ChevronDown} size={17} />
      </Pressable>
      {isOpen ? (
        <Sheet title={t('profiles.switch')} onClose={() => setIsOpen(false)}>
          <View>
            {profiles.map((profile) => (
              <ProfileRow
                key={profile.id}
                profile={profile}
                onPress={() => selection.run(profile.id)}
                trailing={profile.id === activeProfile.id && <Icon icon={Check} color="primary" />}
              />
            ))}
          </View>
          {profiles.length < MAX_PROFILE_COUNT ? (
            <Button variant="soft" icon={Plus} label={t('profiles.addAnother')} onPress={openRegistration} />
          ) : null}
        </Sheet>
      ) : null}
    </>
  );
}
