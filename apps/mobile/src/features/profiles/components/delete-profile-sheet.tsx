import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../shared/components/sheet';
import type { ProfileProps } from './with-active-profile';

export function DeleteProfileSheet({
  profile,
  onClose,
}: ProfileProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      icon={Trash2}
      title={t('profiles.deleteTitle')}
      body={t('profiles.deleteBody', { name: profile.name })}
      confirmLabel={t('profiles.delete')}
      onConfirm={() => {
        onClose();
        router.navigate(`/delete-profile/${profile.id}`);
      }}
      onClose={onClose}
    />
  );
}
