import Delete from 'lucide-react-native/icons/delete';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../shared/components/icon';
import { Text } from '../../../shared/components/text';
import { playHaptic } from '../../../shared/lib/haptics';

const DIGIT_ROWS = ['123', '456', '789'];
const MIN_HEIGHT_FOR_LARGE_KEYS = 740;

interface PinPadProps {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onBiometricUnlock?: () => void;
}

export function PinPad({ onDigit, onDelete, onBiometricUnlock }: PinPadProps): ReactElement {
  const { t } = useTranslation();
  const keySize = useWindowDimensions().height >= MIN_HEIGHT_FOR_LARGE_KEYS ? 78 : 62;
  const keyStyle = { width: keySize, height: keySize };

  function renderKey(label: string, onPress: () => void, icon?: ReactNode): ReactElement {
    return (
      <Pressable
        key={label}
        role="button"
        aria-label={label}
        onPress={() => {
          playHaptic('selection');
          onPress();
        }}
        className={`items-center justify-center rounded-full active:bg-primary-soft ${icon ? '' : 'bg-fill'}`}
        style={keyStyle}
      >
        {icon ?? (
          <Text variant="digit" script="latin" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        )}
      </Pressable>
    );
  }

  return (
    <View className="items-center" style={{ direction: 'ltr', gap: keySize / 5 }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} className="flex-row gap-[22px]">
          {[...digits].map((digit) => renderKey(digit, () => onDigit(digit)))}
        </View>
      ))}
      <View className="flex-row gap-[22px]">
        {onBiometricUnlock ? (
          renderKey(
            t('pin.biometricTitle'),
            onBiometricUnlock,
            <Icon icon={FingerprintPattern} color="primary" size={30} />,
          )
        ) : (
          <View style={keyStyle} />
        )}
        {renderKey('0', () => onDigit('0'))}
        {renderKey(t('pin.deleteDigit'), onDelete, <Icon icon={Delete} size={27} />)}
      </View>
    </View>
  );
}
