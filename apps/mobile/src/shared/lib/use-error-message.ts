import { useTranslation } from 'react-i18next';
import { getErrorCode } from './app-error';

export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => t([`errors.${getErrorCode(error)}`, 'errors.unknown']);
}
