import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { FieldError } from '../../../shared/components/input';
import { AppMark } from '../../../shared/components/seal';
import { Text } from '../../../shared/components/text';
import { playHaptic } from '../../../shared/lib/haptics';
import { useAction } from '../../../shared/lib/use-action';
import { useErrorMessage } from '../../../shared/lib/use-error-message';
import { PIN_LENGTH } from '../../../shared/storage/pin-store';
import { PinPad } from './pin-pad';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const MIN_HEIGHT_FOR_MARK = 660;

interface PinEntryProps extends PropsWithChildren {
  title: string;
  hint?: string;
  error?: string;
  /** Called on the last digit. Resolving to false shakes the dots. */
  onSubmit: (pin: string) => Promise<boolean>;
  onBiometricUnlock?: () => void;
}

export function PinEntry({
  title,
  hint,
  error,
  onSubmit,
  onBiometricUnlock,
  children,
}: PinEntryProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { height } = useWindowDimensions();
  const [pin, setPin] = useState('');
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));

  const submission = useAction(async (completePin: string) => {
    const isAccepted = await onSubmit(completePin).finally(() => setPin(''));
    if (isAccepted) return;
    playHaptic('failure');
    shakeOffset.set(withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: 55 }))));
  });

  function appendDigit(digit: string): void {
    if (submission.isPending) return;
    setPin(pin + digit);
    if (pin.length + 1 === PIN_LENGTH) submission.run(pin + digit);
  }

  const message = submission.error ? getErrorMessage(submission.error) : error;
  return (
    <View className="grow items-center justify-center gap-4">
      {height >= MIN_HEIGHT_FOR_MARK ? <AppMark size={60} /> : null}
      <Text role="heading" variant="title" isCentered className="max-w-full">
        {title}
      </Text>
      <Animated.View
        accessible
        role="img"
        aria-live="polite"
        aria-label={t('pin.progress', { digitCount: pin.length })}
        style={[{ flexDirection: 'row', gap: 18, direction: 'ltr' }, shakeStyle]}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-4 w-4 rounded-full border-2 ${index < pin.length ? 'border-primary bg-primary' : 'border-muted'}`}
          />
        ))}
      </Animated.View>
      <View className="min-h-6 max-w-full justify-center">
        {message ? <FieldError message={message} /> : null}
        {hint && !message ? (
          <Text variant="label" weight="regular" color="muted" isCentered>
            {hint}
          </Text>
        ) : null}
      </View>
      <PinPad
        onDigit={appendDigit}
        onDelete={() => setPin(pin.slice(0, -1))}
        onBiometricUnlock={onBiometricUnlock}
      />
      {children}
    </View>
  );
}
