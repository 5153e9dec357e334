import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button';
import { getErrorCode } from '../../../shared/lib/app-error';
import { getGuestRoute } from '../../../shared/lib/service-routes';

interface UnlockOfferProps {
  error: unknown;
  isHolder: boolean;
  onOpen: () => void;
}

/** Renders nothing unless `error` says that the number is locked. */
export function UnlockOffer({ error, isHolder, onOpen }: UnlockOfferProps): ReactElement | null {
  const { t } = useTranslation();
  if (getErrorCode(error) !== 'number_locked') return null;

  function openUnlock(): void {
    onOpen();
    router.push(isHolder ? '/locks?action=unlockNumber' : getGuestRoute('unlockNumber'));
  }

  return <Button variant="link" label={t('services.titles.unlockNumber')} onPress={openUnlock} />;
}
