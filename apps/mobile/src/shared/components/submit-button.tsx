import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode, isTransientError } from '../lib/app-error';
import { Button, type ButtonProps } from './button';
import { ErrorNotice } from './notice';

interface SubmitButtonProps extends ButtonProps {
  error: unknown;
  /** An action that resolves `error`, shown inside its notice. */
  errorAction?: ReactNode;
  hasOfflineBanner?: boolean;
}

/** A main action under the error of its last attempt. After a transient error it offers the retry. */
export function SubmitButton({
  error,
  errorAction,
  hasOfflineBanner = true,
  label,
  ...props
}: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  // Its screen already shows the offline banner, which also disappears when the network returns.
  const isShownByBanner = hasOfflineBanner && getErrorCode(error) === 'offline';
  return (
    <>
      {isShownByBanner ? null : <ErrorNotice error={error}>{errorAction}</ErrorNotice>}
      <Button label={isTransientError(error) ? t('common.retry') : label} {...props} />
    </>
  );
}
