import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BackGuard } from '../../../shared/components/back-guard';
import { Button } from '../../../shared/components/button';
import { IconBadge } from '../../../shared/components/icon';
import { Screen } from '../../../shared/components/screen';
import { SubmitButton } from '../../../shared/components/submit-button';
import { Text } from '../../../shared/components/text';
import { getErrorCode } from '../../../shared/lib/app-error';
import { formatDuration, formatMaskedContact } from '../../../shared/lib/format';
import { useAction, type Action } from '../../../shared/lib/use-action';
import { useIsBefore, useRemainingSeconds } from '../../../shared/lib/use-clock';
import { usePhoneTimeMs } from '../../../shared/runtime/runtime-context';
import { useToast, useToastAction } from '../../../shared/runtime/use-toast';
import { OTP_LENGTH, OtpInput } from '../components/otp-input';
import type { ActiveChallenge, CodeFlow } from '../lib/use-code-flow';

function Validity({ deadlineMs }: { deadlineMs: number }): ReactElement {
  const { t } = useTranslation();
  const seconds = useRemainingSeconds(deadlineMs);
  return (
    <Text variant="meta" color={seconds > 0 ? 'muted' : 'danger'} isCentered isTabular>
      {seconds > 0 ? t('otp.validFor', { time: formatDuration(seconds) }) : t('otp.expired')}
    </Text>
  );
}

function ResendButton({ resendAt, resend }: { resendAt: string; resend: Action<[]> }): ReactElement {
  const { t } = useTranslation();
  const seconds = useRemainingSeconds(usePhoneTimeMs(resendAt));
  const label = seconds > 0 ? t('otp.resendIn', { time: formatDuration(seconds) }) : t('otp.resend');
  return (
    <Button
      variant="link"
      label={label}
      onPress={resend.run}
      isDisabled={seconds > 0}
      isLoading={resend.isPending}
    />
  );
}

function useDestinationText({ request, destinationMasked }: ActiveChallenge): string {
  const { t } = useTranslation();
  if (request.channel === 'totp') return t('otp.totpHint');
  return t(request.purpose === 'retrieve' ? 'otp.sentIfMatched' : 'otp.sentTo', {
    destination: formatMaskedContact(destinationMasked),
  });
}

interface OtpScreenProps {
  header: ReactNode;
  flow: CodeFlow;
  challenge: ActiveChallenge;
}

export function OtpScreen({ header, flow, challenge }: OtpScreenProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [otp, setOtp] = useState('');
  const expiryMs = usePhoneTimeMs(challenge.expiresAt);
  const isTotp = challenge.request.channel === 'totp';

  const submission = useAction(
    () => flow.submitCode(challenge, otp),
    (error) => {
      if (getErrorCode(error) === 'invalid_otp') setOtp('');
    },
  );
  const resend = useToastAction(async () => {
    await flow.resendCode(challenge);
    setOtp('');
    submission.clearError();
    showSuccess(t('otp.resent'));
  });

  const errorCode = getErrorCode(submission.error);
  const isWrongCode = errorCode === 'invalid_otp';
  const isComplete = otp.length === OTP_LENGTH;
  const needsNewChallenge =
    !useIsBefore(expiryMs) || errorCode === 'otp_expired' || errorCode === 'mobile_mismatch';
  const mainAction = needsNewChallenge
    ? { label: t('otp.startAgain'), onPress: flow.cancelChallenge }
    : { label: t('common.confirm'), onPress: submission.run, isDisabled: !isComplete };

  return (
    <Screen
      header={header}
      offlineMessage={t('errors.offline')}
      footer={
        <SubmitButton
          {...mainAction}
          error={isWrongCode ? undefined : submission.error}
          isLoading={submission.isPending}
        />
      }
    >
      <BackGuard onPreviousStep={() => !submission.isPending && flow.cancelChallenge()} />
      <View className="gap-1.5 pt-4">
        <IconBadge icon={isTotp ? Timer : MessageSquareText} />
        <Text role="heading" variant="heading" isCentered className="pt-2">
          {t('otp.title')}
        </Text>
        <Text color="muted" isCentered>
          {useDestinationText(challenge)}
        </Text>
        <Validity deadlineMs={expiryMs} />
      </View>
      <OtpInput
        value={otp}
        onChangeValue={(value) => {
          submission.clearError();
          setOtp(value);
        }}
        onSubmit={() => isComplete && submission.run()}
        error={isWrongCode ? t('errors.invalid_otp') : undefined}
      />
      {isTotp || needsNewChallenge ? null : <ResendButton resendAt={challenge.resendAt} resend={resend} />}
    </Screen>
  );
}
