import type { LucideIcon } from 'lucide-react-native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackGuard } from '../../../shared/components/back-guard';
import { Header, StepIndicator } from '../../../shared/components/header';
import { Hint } from '../../../shared/components/notice';
import { Screen } from '../../../shared/components/screen';
import { SubmitButton } from '../../../shared/components/submit-button';
import { UnlockOffer } from '../../locks/components/unlock-offer';
import { HolderConfirmationSheet } from '../../one-time-code/components/holder-confirmation-sheet';
import { BlockedScreen } from '../../one-time-code/screens/blocked-screen';
import { OtpScreen } from '../../one-time-code/screens/otp-screen';
import { ProfileRow } from '../../profiles/components/profile-row';
import { RevokedNotice } from '../../profiles/components/revoked-notice';
import type { FormDefinition } from '../lib/form-definition';
import { useServiceForm, type ServiceFormOptions } from '../lib/use-service-form';
import { AddressReview } from './address-review';
import { FormFields } from './form-fields';

interface FlowHeaderProps {
  title: string;
  definition: FormDefinition<unknown>;
  /** The default is the last step, which shows the outcome. */
  stepNumber?: number;
}

export function FlowHeader({ title, definition, stepNumber }: FlowHeaderProps): ReactElement {
  const stepCount = 2 + (definition.hasReview ? 1 : 0) + (definition.purpose ? 1 : 0);
  return (
    <>
      <Header title={title} />
      <StepIndicator stepNumber={stepNumber ?? stepCount} stepCount={stepCount} />
    </>
  );
}

interface ServiceFlowProps<Outcome> extends ServiceFormOptions<Outcome> {
  title: string;
  icon: LucideIcon;
  hint: string;
  isHelperHintVisible?: boolean;
  /** Extra content under the fields. */
  children?: ReactNode;
}

/** Runs one form definition from its fields, through the review and the code, to `onOutcome`. */
export function ServiceFlow<Outcome>({
  title,
  icon,
  hint,
  isHelperHintVisible,
  children,
  ...options
}: ServiceFlowProps<Outcome>): ReactElement {
  const { t } = useTranslation();
  const { definition, holder } = options;
  const serviceForm = useServiceForm(options);
  const { form, codeFlow, submission, isReviewing, closeReview, holderAction, closeHolderAction } =
    serviceForm;
  const { isDirty } = form.formState;
  const isGuestTotp = useWatch({
    control: form.control,
    compute: (values) => values.channel === 'totp' && Boolean(definition.acceptsGuestTotp?.(values)),
  });

  function getSubmitLabel(): string {
    if (definition.hasReview && !isReviewing) return t('services.review');
    if (!definition.purpose) return t('services.verify');
    return t(holder || isGuestTotp ? 'common.continue' : 'otp.send');
  }

  if (codeFlow.block.isBlocked) return <BlockedScreen title={title} endTimeMs={codeFlow.block.endTimeMs} />;
  if (codeFlow.challenge) {
    const header = (
      <FlowHeader title={title} definition={definition} stepNumber={definition.hasReview ? 3 : 2} />
    );
    return <OtpScreen header={header} flow={codeFlow} challenge={codeFlow.challenge} />;
  }
  return (
    <Screen
      header={<FlowHeader title={title} definition={definition} stepNumber={isReviewing ? 2 : 1} />}
      offlineMessage={t('errors.offline')}
      footer={
        <SubmitButton
          label={getSubmitLabel()}
          onPress={submission.run}
          isLoading={submission.isPending}
          isDisabled={holder?.isRevoked}
          error={submission.error}
          errorAction={
            <UnlockOffer error={submission.error} isHolder={Boolean(holder)} onOpen={submission.clearError} />
          }
        />
      }
    >
      <BackGuard onPreviousStep={isReviewing ? closeReview : undefined} hasUnsavedInput={isDirty} />
      {holder ? <RevokedNotice profile={holder} /> : null}
      {isReviewing ? (
        <AddressReview values={form.getValues()} onEdit={closeReview} />
      ) : (
        <>
          {holder ? <ProfileRow profile={holder} /> : null}
          <Hint icon={icon} message={hint} />
          <FormFields definition={definition} serviceForm={serviceForm} />
          {children}
          {isHelperHintVisible ? <Hint icon={Users} message={t('services.helperHint')} /> : null}
        </>
      )}
      {holder && holderAction && !holder.isRevoked ? (
        <HolderConfirmationSheet
          icon={icon}
          title={title}
          body={holder.name}
          holder={holder}
          flow={codeFlow}
          action={holderAction}
          onClose={closeHolderAction}
          renderErrorAction={(error) => <UnlockOffer error={error} isHolder onOpen={closeHolderAction} />}
        />
      ) : null}
    </Screen>
  );
}
