import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../shared/components/button';
import { Icon } from '../../../shared/components/icon';
import { Screen } from '../../../shared/components/screen';
import { AppMark } from '../../../shared/components/seal';
import { Text } from '../../../shared/components/text';
import { APP_NAME } from '../../../shared/lib/app-name';
import { usePinState } from '../../../shared/runtime/runtime-context';
import { IdentityCard } from '../../profiles/components/identity-card';
import { ProfileActions } from '../../profiles/components/profile-actions';
import { ProfileSwitcher } from '../../profiles/components/profile-switcher';
import { RevokedNotice } from '../../profiles/components/revoked-notice';
import { getShortName, useActiveProfile } from '../../profiles/lib/profiles';
import { Dashboard } from '../components/dashboard';
import { GuestCard } from '../components/guest-card';

// Beyond these limits the switcher shows the photo alone, so that the header never wraps.
const MIN_WIDTH_FOR_NAME = 360;
const MAX_NAME_LENGTH = 9;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  const isUnlocked = usePinState((pinState) => pinState.isUnlocked);
  const { width, fontScale } = useWindowDimensions();

  const header = (
    <View className="min-h-12 flex-row items-center gap-2 px-5">
      <AppMark size={34} />
      <Text role="heading" variant="title" script="latin" maxFontSizeMultiplier={1.2} className="flex-1">
        {APP_NAME}
      </Text>
      {profile ? (
        <ProfileSwitcher
          profile={profile}
          isNameVisible={
            width / fontScale >= MIN_WIDTH_FOR_NAME && getShortName(profile.name).length <= MAX_NAME_LENGTH
          }
        />
      ) : null}
      <IconButton
        icon={ScanLine}
        background="fill"
        label={t('scan.title')}
        onPress={() => router.navigate('/scan')}
      />
    </View>
  );
  return (
    <Screen isTab header={header}>
      {profile ? (
        <>
          <RevokedNotice profile={profile} />
          <Pressable
            role="button"
            aria-label={t('profiles.open', { name: profile.name })}
            onPress={() => router.navigate('/profile')}
            className="active:opacity-80"
          >
            <IdentityCard
              profile={profile}
              accessory={<Icon icon={isUnlocked ? ChevronRight : Lock} color="white" isDirectional />}
            />
          </Pressable>
          <ProfileActions />
        </>
      ) : (
        <GuestCard />
      )}
      <Dashboard hasProfiles={profile !== undefined} />
    </Screen>
  );
}
