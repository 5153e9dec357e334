import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../shared/components/header';
import { FileScreen } from './file-screen';

export function SavedFileScreen(): ReactElement {
  const { t } = useTranslation();
  const { fileId } = useLocalSearchParams<{ fileId: string }>();
  return <FileScreen header={<Header title={t('files.savedTitle')} />} fileId={fileId} />;
}
