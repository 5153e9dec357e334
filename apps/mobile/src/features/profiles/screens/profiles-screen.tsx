import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button, IconButton } from '../../../shared/components/button';
import { TabHeader } from '../../../shared/components/header';
import { Hint } from '../../../shared/components/notice';
import { Screen } from '../../../shared/components/screen';
import { ScreenMessage } from '../../../shared/components/screen-message';
import type { Profile } from '../../../shared/storage/records';
import { DeleteProfileSheet } from '../components/delete-profile-sheet';
import { IdentityCard } from '../components/identity-card';
import { MAX_PROFILE_COUNT, useProfiles } from '../lib/profiles';
import { useOpenProfile } from '../lib/use-open-profile';

function openRegistration(): void {
  router.navigate('/register');
}

export function ProfilesScreen(): ReactElement {
  const { t } = useTranslation();
  const profiles = useProfiles();
  const openProfile = useOpenProfile();
  const [profileToDelete, setProfileToDelete] = useState<Profile>();
  const header = <TabHeader title={t('profiles.title')} />;

  if (profiles.length === 0) {
    return (
      <Screen isTab header={header}>
        <ScreenMessage icon={IdCard} title={t('profiles.emptyTitle')} body={t('profiles.emptyBody')}>
          <Button icon={Plus} label={t('profiles.add')} onPress={openRegistration} />
        </ScreenMessage>
      </Screen>
    );
  }
  return (
    <Screen isTab header={header}>
      {profiles.map((profile) => (
        <View key={profile.id}>
          <Pressable
            role="button"
            aria-label={t('profiles.open', { name: profile.name })}
            onPress={() => openProfile(profile.id, '/profile')}
            className="active:opacity-80"
          >
            <IdentityCard profile={profile} />
          </Pressable>
          <View className="absolute bottom-2.5 end-2.5">
            <IconButton
              icon={Trash2}
              color="white"
              label={t('profiles.deleteLabel', { name: profile.name })}
              onPress={() => setProfileToDelete(profile)}
            />
          </View>
        </View>
      ))}
      {profiles.length < MAX_PROFILE_COUNT ? (
        <Button variant="soft" icon={Plus} label={t('profiles.addAnother')} onPress={openRegistration} />
      ) : null}
      <Hint icon={Users} message={t('profiles.limitHint')} />
      {profileToDelete ? (
        <DeleteProfileSheet profile={profileToDelete} onClose={() => setProfileToDelete(undefined)} />
      ) : null}
    </Screen>
  );
}
