import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isTransientError } from '../lib/app-error';
import { Button } from './button';
import { ErrorNotice } from './notice';

/** Renders nothing unless `error` is one that a retry can resolve. */
export function RetryNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!isTransientError(error)) return null;
  return (
    <ErrorNotice error={error}>
      <Button variant="link" label={t('common.retry')} onPress={onRetry} />
    </ErrorNotice>
  );
}
