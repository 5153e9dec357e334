import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Schemas } from '../../../shared/api/api-types';
import { ApiError, AppError, getErrorCode } from '../../../shared/lib/app-error';
import { playHaptic } from '../../../shared/lib/haptics';
import { generateShareCode } from '../../../shared/lib/random';
import { useAction, type Action } from '../../../shared/lib/use-action';
import { useRuntime } from '../../../shared/runtime/runtime-context';
import type { Profile } from '../../../shared/storage/records';
import type { CodeAction } from '../../one-time-code/lib/code-action';
import { useCaptcha, type CaptchaState } from '../../one-time-code/lib/use-captcha';
import { useCodeFlow, type CodeFlow } from '../../one-time-code/lib/use-code-flow';
import type { FieldName, FormDefinition, FormValues } from './form-definition';
import { buildFormSchema, getDefaultValues, getFieldNames } from './form-fields';

export interface ServiceFormOptions<Outcome> {
  definition: FormDefinition<Outcome>;
  holder?: Profile;
  initialIdentifier?: string;
  onOutcome: (outcome: Outcome) => void;
}

export interface ServiceForm {
  form: UseFormReturn<FormValues>;
  fieldNames: FieldName[];
  captchaState: CaptchaState;
  codeFlow: CodeFlow;
  /** Validates the fields and moves to the next step. */
  submission: Action<[]>;
  isReviewing: boolean;
  closeReview: () => void;
  /** Present while the holder chooses between TOTP and SMS. */
  holderAction: CodeAction | undefined;
  closeHolderAction: () => void;
}

function getChallengeSubject(
  definition: FormDefinition<unknown>,
  values: FormValues,
): Schemas['ResendRequest'] {
  return definition.identifierKind
    ? { residentIdentifier: values.residentIdentifier }
    : { name: values.name, contact: values.contact };
}

export function useServiceForm<Outcome>({
  definition,
  holder,
  initialIdentifier = '',
  onOutcome,
}: ServiceFormOptions<Outcome>): ServiceForm {
  const runtime = useRuntime();
  const fieldNames = getFieldNames(definition, holder !== undefined);
  const [defaultValues] = useState(() =>
    getDefaultValues(holder?.identityNumber ?? initialIdentifier, generateShareCode(runtime.device)),
  );
  const form = useForm({
    resolver: standardSchemaResolver(buildFormSchema(fieldNames, definition.identifierKind)),
    defaultValues,
    mode: 'onTouched',
  });
  const [isReviewing, setIsReviewing] = useState(false);
  const [holderAction, setHolderAction] = useState<CodeAction>();
  const codeFlow = useCodeFlow(definition.purpose ?? 'verify', holder);
  const needsCaptcha = !holder && !codeFlow.challenge && !codeFlow.block.isBlocked;
  const captchaState = useCaptcha(needsCaptcha, () => form.resetField('captchaAnswer'));

  function finishForm(outcome: Outcome): void {
    playHaptic('success');
    onOutcome(outcome);
  }

  async function sendValues(values: FormValues): Promise<void> {
    const submission = { runtime, holder, values };
    const captcha = captchaState.captcha && {
      id: captchaState.captcha.captchaId,
      answer: values.captchaAnswer,
    };
    definition.checkPrecondition?.(submission);
    if (!holder && !captcha) throw new AppError('invalid_captcha', 'no captcha has loaded');
    if (definition.purpose === undefined) return finishForm(await definition.submit(submission, captcha));

    const channel = definition.acceptsGuestTotp?.(values) ? values.channel : 'sms';
    const action: CodeAction = {
      key: JSON.stringify({ ...values, captchaAnswer: undefined, channel: undefined }),
      request: { purpose: definition.purpose, channel, captcha, ...getChallengeSubject(definition, values) },
      submit: async (code) => finishForm(await definition.submit(submission, code)),
    };
    if (holder) return setHolderAction(action);
    await codeFlow.startChallenge(action);
    replaceConsumedCaptcha();
  }

  /** The server consumes a captcha on any attempt, and its field is on the first step. */
  function replaceConsumedCaptcha(): void {
    captchaState.replace();
    setIsReviewing(false);
  }

  const submission = useAction(
    async () => {
      if (!runtime.session.getState().isOnline) throw new AppError('offline', 'form was submitted offline');
      await form.handleSubmit((values) =>
        definition.hasReview && !isReviewing ? setIsReviewing(true) : sendValues(values),
      )();
    },
    (error) => {
      if (!holder && (error instanceof ApiError || getErrorCode(error) === 'invalid_captcha'))
        replaceConsumedCaptcha();
    },
  );

  return {
    form,
    fieldNames,
    captchaState,
    codeFlow,
    submission,
    isReviewing,
    closeReview: () => setIsReviewing(false),
    holderAction,
    closeHolderAction: () => setHolderAction(undefined),
  };
}
