import FileCheck from 'lucide-react-native/icons/file-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyableValue } from '../../../shared/components/copyable-value';
import { Hint } from '../../../shared/components/notice';
import { Screen } from '../../../shared/components/screen';
import { ScreenMessage } from '../../../shared/components/screen-message';
import { SubmitButton } from '../../../shared/components/submit-button';
import { useDateFormat } from '../../../shared/i18n/use-date-format';
import { useAction } from '../../../shared/lib/use-action';
import { useRuntime, useStoredData } from '../../../shared/runtime/runtime-context';
import { getShareFileExpiry } from '../lib/purge-share-files';
import { openShareSheet } from '../lib/share-files';

interface FileScreenProps {
  header: ReactNode;
  fileId: string;
  /** The code that was just typed; a guest's code is not stored. */
  typedShareCode?: string;
}

export function FileScreen({ header, fileId, typedShareCode }: FileScreenProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { formatDateTime } = useDateFormat();
  const shareFile = useStoredData((data) => data.shareFiles.find(({ id }) => id === fileId));
  const sharing = useAction(openShareSheet);

  if (!shareFile) {
    return (
      <Screen header={header}>
        <ScreenMessage
          icon={Hourglass}
          tone="muted"
          title={t('files.expiredTitle')}
          body={t('files.expiredBody')}
        />
      </Screen>
    );
  }
  const shareCode = typedShareCode ?? shareFile.shareCode;
  return (
    <Screen
      header={header}
      footer={
        <SubmitButton
          icon={Share2}
          label={t('files.share')}
          onPress={() => sharing.run(runtime, shareFile)}
          error={sharing.error}
        />
      }
    >
      <ScreenMessage
        icon={FileCheck}
        tone="success"
        title={t('files.readyTitle')}
        body={t('files.readyBody', { time: formatDateTime(getShareFileExpiry(shareFile)) })}
        isWide
      >
        {shareCode ? <CopyableValue label={t('fields.shareCode')} value={shareCode} /> : null}
        <Hint icon={KeyRound} message={t(shareCode ? 'files.shareCodeHint' : 'files.shareCodeNotKept')} />
      </ScreenMessage>
    </Screen>
  );
}
