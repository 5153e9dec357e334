import type { ReactElement, ReactNode } from 'react';
import { Photo } from '../../../shared/components/photo';
import { Row } from '../../../shared/components/row';
import { formatMaskedNumber } from '../../../shared/lib/format';
import type { Profile } from '../../../shared/storage/records';
import { getPhotoUri } from '../lib/profiles';

interface ProfileRowProps {
  profile: Profile;
  onPress?: () => void;
  trailing?: ReactNode;
}

export function ProfileRow({ profile, ...props }: ProfileRowProps): ReactElement {
  return (
    <Row
      leading={<Photo uri={getPhotoUri(profile)} width={46} isRound />}
      title={profile.name}
      titleScript="latin"
      meta={formatMaskedNumber(profile.maskedNumber)}
      metaScript="latin"
      {...props}
    />
  );
}
