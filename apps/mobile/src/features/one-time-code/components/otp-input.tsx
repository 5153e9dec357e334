import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormattedTextInput } from '../../../shared/components/formatted-text-input';
import { FieldError, getFieldClass } from '../../../shared/components/input';
import { Text } from '../../../shared/components/text';
import { INPUT_FORMATS } from '../../../shared/lib/input-formats';

export const OTP_LENGTH = INPUT_FORMATS.otp.maxLength;

interface OtpInputProps {
  value: string;
  onChangeValue: (value: string) => void;
  onSubmit: () => void;
  error: string | undefined;
}

/** Six boxes under one invisible field, so that paste and SMS autofill work. */
export function OtpInput({ value, onChangeValue, onSubmit, error }: OtpInputProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [rejection, setRejection] = useState<string>();
  const message = rejection ?? error;
  const caretIndex = isFocused ? value.length : undefined;

  return (
    <View className="gap-2.5">
      <View style={{ direction: 'ltr' }}>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: OTP_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`h-16 flex-1 items-center justify-center rounded-tile border ${getFieldClass(Boolean(message), index === caretIndex)}`}
            >
              <Text variant="digit" weight="semibold" script="latin" maxFontSizeMultiplier={1.4}>
                {value.charAt(index)}
              </Text>
              {index === caretIndex ? <View className="absolute h-6 w-0.5 rounded-full bg-primary" /> : null}
            </View>
          ))}
        </View>
        <FormattedTextInput
          aria-label={t('otp.label')}
          format={INPUT_FORMATS.otp}
          value={value}
          onChangeValue={onChangeValue}
          onRejectionChange={setRejection}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoComplete="one-time-code"
          enterKeyHint="done"
          autoFocus
          caretHidden
          // iOS ignores touches on a view whose opacity is 0.01 or less.
          className="absolute inset-0 text-transparent opacity-[0.02]"
        />
      </View>
      {message ? <FieldError message={message} /> : null}
    </View>
  );
}
