import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button';
import { Notice } from '../../../shared/components/notice';
import { DeleteProfileSheet } from './delete-profile-sheet';
import type { ProfileProps } from './with-active-profile';

/** Renders nothing unless another phone has replaced this profile's registration. */
export function RevokedNotice({ profile }: ProfileProps): ReactElement | null {
  const { t } = useTranslation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  if (!profile.isRevoked) return null;
  return (
    <Notice tone="warning" icon={Smartphone} message={t('profiles.revoked')}>
      <Button
        variant="link"
        label={t('profiles.registerAgain')}
        onPress={() => router.navigate(`/register?profileId=${profile.id}`)}
      />
      <Button variant="link" label={t('profiles.delete')} onPress={() => setIsConfirmingDeletion(true)} />
      {isConfirmingDeletion ? (
        <DeleteProfileSheet profile={profile} onClose={() => setIsConfirmingDeletion(false)} />
      ) : null}
    </Notice>
  );
}
