import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../../shared/components/notice';
import { ConfirmationSheet } from '../../../shared/components/sheet';
import { useAction } from '../../../shared/lib/use-action';

export function DeleteAllSheet({
  onDelete,
  onClose,
}: {
  onDelete: () => Promise<void>;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const deletion = useAction(onDelete);
  return (
    <ConfirmationSheet
      icon={Trash2}
      title={t('settings.deleteAllTitle')}
      body={t('settings.deleteAllBody')}
      confirmLabel={t('profiles.delete')}
      onConfirm={deletion.run}
      isPending={deletion.isPending}
      onClose={onClose}
    >
      <ErrorNotice error={deletion.error} />
    </ConfirmationSheet>
  );
}
