import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../shared/api/api-types';
import { Button } from '../../../shared/components/button';
import { Sheet, type SheetProps } from '../../../shared/components/sheet';
import { SubmitButton } from '../../../shared/components/submit-button';
import { getErrorCode, isTransientError } from '../../../shared/lib/app-error';
import { useAction } from '../../../shared/lib/use-action';
import { useRemainingSeconds } from '../../../shared/lib/use-clock';
import { useClockOffsetMs } from '../../../shared/runtime/runtime-context';
import type { Profile } from '../../../shared/storage/records';
import { TOTP_PERIOD_MS } from '../../totp/lib/totp';
import type { CodeAction } from '../lib/code-action';
import type { CodeFlow } from '../lib/use-code-flow';

interface HolderConfirmationSheetProps extends SheetProps {
  holder: Profile;
  flow: CodeFlow;
  action: CodeAction;
  renderErrorAction?: (error: unknown) => ReactNode;
}

/** Confirms `action` with one tap by TOTP, or starts an SMS challenge. */
export function HolderConfirmationSheet({
  holder,
  flow,
  action,
  renderErrorAction,
  children,
  ...sheet
}: HolderConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const clockOffsetMs = useClockOffsetMs();
  const waitSeconds = useRemainingSeconds(
    ((holder.consumedTotpStep ?? 0) + 1) * TOTP_PERIOD_MS - clockOffsetMs,
  );
  const [channel, setChannel] = useState<Schemas['Channel']>('totp');
  const confirmation = useAction((selectedChannel: Schemas['Channel']) => {
    setChannel(selectedChannel);
    return selectedChannel === 'totp' ? flow.confirmWithTotp(action) : flow.startChallenge(action);
  });

  // The countdown already explains a consumed TOTP.
  const error = getErrorCode(confirmation.error) === 'totp_consumed' ? undefined : confirmation.error;
  const retryChannel = isTransientError(error) ? channel : 'totp';
  const isWaiting = waitSeconds > 0 && retryChannel === 'totp';
  // An unanswered attempt may have been applied, and an SMS challenge would apply it a second time.
  const isSmsOffered = !(isTransientError(error) && channel === 'totp');

  return (
    <Sheet {...sheet} onClose={() => !confirmation.isPending && sheet.onClose()}>
      {children}
      <SubmitButton
        icon={Timer}
        label={isWaiting ? t('otp.nextTotpIn', { seconds: waitSeconds }) : t('otp.confirmWithTotp')}
        onPress={() => confirmation.run(retryChannel)}
        isDisabled={isWaiting}
        isLoading={confirmation.isPending && channel === 'totp'}
        error={error}
        hasOfflineBanner={false}
        errorAction={renderErrorAction?.(error)}
      />
      {isSmsOffered ? (
        <Button
          variant="link"
          label={t('otp.useSms')}
          onPress={() => confirmation.run('sms')}
          isLoading={confirmation.isPending && channel === 'sms'}
        />
      ) : null}
    </Sheet>
  );
}
