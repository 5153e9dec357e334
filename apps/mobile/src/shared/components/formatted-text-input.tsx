import { useContext, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
// eslint-disable-next-line no-restricted-imports -- This is the one wrapper of the native component.
import { TextInput, type TextInputProps } from 'react-native';
import { parseInput, type InputFormat } from '../lib/input-formats';
import { ColorSchemeContext, useColors } from '../theme/theme-context';

export interface FormattedTextInputProps extends Omit<TextInputProps, 'onChangeText' | 'value'> {
  ref?: Ref<TextInput>;
  format: InputFormat;
  value: string;
  onChangeValue: (value: string) => void;
  /** Receives the translated reason when an edit is rejected, and undefined when one is accepted. */
  onRejectionChange: (message: string | undefined) => void;
}

/** The app's only text input. It enforces the English-only rule: a rejected edit leaves `value` unchanged. */
export function FormattedTextInput({
  format,
  value,
  onChangeValue,
  onRejectionChange,
  ...props
}: FormattedTextInputProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  function handleChangeText(text: string): void {
    const result = parseInput(text, format);
    if ('rejection' in result) {
      onRejectionChange(
        t(`validation.${result.rejection}`, { symbols: format.symbols, maxLength: format.maxLength }),
      );
      return;
    }
    onRejectionChange(undefined);
    onChangeValue(result.value);
  }

  return (
    <TextInput
      value={format.display?.(value) ?? value}
      onChangeText={handleChangeText}
      autoCorrect={false}
      autoComplete="off"
      keyboardAppearance={useContext(ColorSchemeContext)}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      {...format.keyboard}
      {...props}
    />
  );
}
