import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ValidationKey } from '../lib/field-schemas';
import { Input, type InputProps } from './input';

interface FormInputProps<Values extends FieldValues> extends Omit<
  InputProps,
  'value' | 'onChangeValue' | 'error'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function FormInput<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormInputProps<Values>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Input
      ref={ref}
      value={value}
      onChangeValue={onChange}
      // Leaving a field empty is not yet an error; submitting reports it.
      onBlur={value ? onBlur : undefined}
      error={error && t(`validation.${error.message as ValidationKey}`)}
      {...props}
    />
  );
}
