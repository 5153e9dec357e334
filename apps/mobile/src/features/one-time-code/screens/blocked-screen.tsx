import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Countdown } from '../../../shared/components/countdown';
import { Header } from '../../../shared/components/header';
import { Screen } from '../../../shared/components/screen';
import { ScreenMessage } from '../../../shared/components/screen-message';

export function BlockedScreen({ title, endTimeMs }: { title: string; endTimeMs: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={title} />}>
      <ScreenMessage icon={Hourglass} tone="danger" title={t('otp.blockedTitle')} body={t('otp.blockedBody')}>
        <Countdown deadlineMs={endTimeMs} color="danger" />
      </ScreenMessage>
    </Screen>
  );
}
