import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { getFontFamily } from '../i18n/scripts';
import { useLanguage } from '../i18n/use-language';
import { useAnnouncement } from '../lib/use-announcement';
import { useHasLargeText } from '../lib/use-has-large-text';
import { useColors } from '../theme/theme-context';
import { FormattedTextInput, type FormattedTextInputProps } from './formatted-text-input';
import { Icon } from './icon';
import { Text } from './text';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" accessible className="flex-row items-center gap-1.5">
      <Icon icon={CircleAlert} color="danger" size={16} />
      <Text variant="label" weight="medium" color="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}

export function getFieldClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-danger bg-danger-soft';
  return isFocused ? 'border-primary bg-primary-soft' : 'border-border bg-fill';
}

export interface InputProps extends Omit<FormattedTextInputProps, 'onRejectionChange'> {
  label: string;
  /** A field with an icon shows its label as the placeholder. */
  icon?: LucideIcon;
  hint?: string;
  error?: string;
  /** Sits between the label and the field. */
  children?: ReactNode;
}

export function Input({
  label,
  icon,
  hint,
  error,
  children,
  placeholder,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const colors = useColors();
  const { script, direction } = useLanguage();
  const [isFocused, setIsFocused] = useState(false);
  const [rejection, setRejection] = useState<string>();
  // A placeholder has one line, so large text would cut it off.
  const hasLargeText = useHasLargeText();
  const message = rejection ?? error;

  return (
    <View className="gap-2">
      {icon && !hasLargeText ? null : <Text variant="label">{label}</Text>}
      {children}
      <View
        className={`flex-row items-center rounded-field border ${icon ? 'ps-4' : ''} ${getFieldClass(Boolean(message), isFocused)}`}
      >
        {icon ? <Icon icon={icon} color="muted" size={20} /> : null}
        <FormattedTextInput
          aria-label={label}
          placeholder={hasLargeText ? undefined : (icon && label) || placeholder}
          onRejectionChange={setRejection}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            setRejection(undefined);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 py-2 ${icon ? 'min-h-[50px] px-3' : 'min-h-14 px-5'}`}
          style={{
            color: colors.foreground,
            fontSize: props.value ? 17 : 15,
            // The placeholder is translated; the value is English and runs left to right.
            fontFamily: props.value ? getFontFamily('latin', 'medium') : getFontFamily(script, 'regular'),
            writingDirection: props.value ? 'ltr' : direction,
            direction: props.value ? 'ltr' : direction,
          }}
          {...props}
        />
      </View>
      {message ? <FieldError message={message} /> : null}
      {hint && !message ? (
        <Text variant="meta" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
