import EyeOff from 'lucide-react-native/icons/eye-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormInput } from '../../../shared/components/form-input';
import { SwitchRow } from '../../../shared/components/row';
import { SegmentedControl } from '../../../shared/components/segmented-control';
import { isValidVirtualId } from '../../../shared/lib/identity-number';
import { CaptchaImage } from '../../one-time-code/components/captcha-image';
import type { FieldName, FormDefinition, FormValues } from '../lib/form-definition';
import { getTextField, isTextFieldName, type TextFieldName } from '../lib/form-fields';
import type { ServiceForm } from '../lib/use-service-form';

interface FieldProps {
  control: Control<FormValues>;
}

const SWITCH_ICONS = { isMasked: EyeOff, regenerate: RefreshCw };

function SwitchField({
  control,
  name,
}: FieldProps & { name: keyof typeof SWITCH_ICONS }): ReactElement | null {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  // A document that is requested by virtual ID is always masked.
  const isByVirtualId = useWatch({ control, name: 'residentIdentifier', compute: isValidVirtualId });
  if (name === 'isMasked' && isByVirtualId) return null;
  return (
    <SwitchRow
      icon={SWITCH_ICONS[name]}
      title={t(`fields.${name}`)}
      meta={t(`fields.${name}Hint`)}
      isOn={value}
      onChange={onChange}
    />
  );
}

function IdentifierTypeField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'identifierType' }).field;
  return (
    <SegmentedControl
      label={t('fields.identifierType')}
      isLabelVisible
      options={['identityNumber', 'enrolmentId']}
      getOptionLabel={(option) => t(`fields.${option}`)}
      value={value}
      onChange={onChange}
    />
  );
}

function ChannelField({
  control,
  isAvailable,
}: FieldProps & { isAvailable: (values: FormValues) => boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'channel' }).field;
  if (!useWatch({ control, compute: isAvailable })) return null;
  return (
    <SegmentedControl
      label={t('fields.channel')}
      isLabelVisible
      options={['sms', 'totp']}
      getOptionLabel={(option) => t(option === 'sms' ? 'otp.sms' : 'profiles.actions.totp')}
      value={value}
      onChange={onChange}
    />
  );
}

export function FormFields({
  definition,
  serviceForm,
}: {
  definition: FormDefinition<unknown>;
  serviceForm: ServiceForm;
}): ReactElement {
  const { t } = useTranslation();
  const { form, fieldNames, captchaState, submission } = serviceForm;
  const { control } = form;
  const textFieldNames = fieldNames.filter(isTextFieldName);

  function renderTextField(name: TextFieldName): ReactElement {
    const { labelKey, format } = getTextField(name, definition.identifierKind);
    const nextName = textFieldNames[textFieldNames.indexOf(name) + 1];
    const isCaptcha = name === 'captchaAnswer';
    return (
      <FormInput
        key={name}
        control={control}
        name={name}
        label={t(labelKey)}
        format={format}
        hint={name === 'shareCode' ? t('fields.shareCodeHint') : undefined}
        placeholder={isCaptcha ? t('captcha.placeholder') : undefined}
        enterKeyHint={nextName ? 'next' : 'done'}
        submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => (nextName ? form.setFocus(nextName) : submission.run())}
      >
        {isCaptcha ? <CaptchaImage {...captchaState} /> : null}
      </FormInput>
    );
  }

  function renderField(name: FieldName): ReactElement | undefined {
    if (isTextFieldName(name)) return renderTextField(name);
    if (name === 'identifierType') return <IdentifierTypeField key={name} control={control} />;
    if (name !== 'channel') return <SwitchField key={name} control={control} name={name} />;
    return (
      definition.acceptsGuestTotp && (
        <ChannelField key={name} control={control} isAvailable={definition.acceptsGuestTotp} />
      )
    );
  }

  return <>{fieldNames.map(renderField)}</>;
}
