import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button';
import { CopyableValue } from '../../../shared/components/copyable-value';
import { Screen } from '../../../shared/components/screen';
import { ScreenMessage } from '../../../shared/components/screen-message';
import { formatMaskedContact, formatRequestNumber } from '../../../shared/lib/format';
import { goBack } from '../../../shared/lib/navigation';
import { FileScreen } from '../../files/screens/file-screen';
import { VirtualIdValue } from '../../locks/components/virtual-id-value';
import { openRequest } from '../../requests/lib/open-request';
import { VerificationResult } from '../components/verification-result';
import type { ServiceOutcome } from '../lib/service-definitions';

function OutcomeSummary({ outcome }: { outcome: Exclude<ServiceOutcome, { kind: 'file' }> }): ReactElement {
  const { t } = useTranslation();
  switch (outcome.kind) {
    case 'order':
      return (
        <ScreenMessage
          icon={CircleCheck}
          tone="success"
          title={t('services.submittedTitle')}
          body={t('services.submittedBody')}
          isWide
        >
          <CopyableValue
            label={t('fields.requestNumber')}
            value={outcome.requestNumber}
            displayValue={formatRequestNumber(outcome.requestNumber)}
          />
        </ScreenMessage>
      );
    case 'verification':
      return <VerificationResult verification={outcome.verification} />;
    case 'retrieval':
      return (
        <ScreenMessage
          icon={Send}
          tone="success"
          title={t('services.retrievedTitle')}
          body={t('services.retrievedBody', { destination: formatMaskedContact(outcome.destinationMasked) })}
        />
      );
    case 'virtualId':
      return (
        <ScreenMessage icon={KeyRound} tone="success" body={t('services.hints.virtualId')} isWide>
          <VirtualIdValue virtualId={outcome.virtualId} />
        </ScreenMessage>
      );
    case 'numberLock': {
      const isLocked = outcome.numberLock === 'locked';
      return (
        <ScreenMessage
          icon={isLocked ? Lock : LockOpen}
          tone="success"
          title={t(isLocked ? 'locks.numberLocked' : 'locks.numberUnlocked')}
        />
      );
    }
  }
}

export function OutcomeScreen({
  header,
  outcome,
}: {
  header: ReactNode;
  outcome: ServiceOutcome;
}): ReactElement {
  const { t } = useTranslation();
  if (outcome.kind === 'file')
    return <FileScreen header={header} fileId={outcome.fileId} typedShareCode={outcome.shareCode} />;
  const footer =
    outcome.kind === 'order' ? (
      <Button label={t('services.viewStatus')} onPress={() => openRequest(outcome.requestNumber)} />
    ) : (
      <Button label={t('common.done')} onPress={goBack} />
    );
  return (
    <Screen header={header} footer={footer}>
      <OutcomeSummary outcome={outcome} />
    </Screen>
  );
}
