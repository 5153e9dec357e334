import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../../shared/components/row';
import { Sheet } from '../../../shared/components/sheet';
import { ProfileRow } from '../../profiles/components/profile-row';
import { useProfiles } from '../../profiles/lib/profiles';

interface AudienceSheetProps {
  /** `profileId` is absent for someone else. */
  onSelect: (profileId?: string) => void;
  onClose: () => void;
}

/** Asks before the PIN does, so that a service for someone else needs no PIN. */
export function AudienceSheet({ onSelect, onClose }: AudienceSheetProps): ReactElement {
  const { t } = useTranslation();
  const profiles = useProfiles();

  return (
    <Sheet title={t('home.audienceTitle')} onClose={onClose}>
      <View>
        {profiles.map((profile) => (
          <ProfileRow key={profile.id} profile={profile} onPress={() => onSelect(profile.id)} />
        ))}
        <Row
          icon={Users}
          title={t('home.someoneElse')}
          meta={t('home.someoneElseHint')}
          onPress={() => onSelect()}
        />
      </View>
    </Sheet>
  );
}
