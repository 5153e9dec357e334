import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useCopy } from '../runtime/use-copy';
import { IconButton } from './button';
import { Text } from './text';

// From this width, 16 characters in groups of four fit on one line at the larger size.
const MIN_WIDTH_FOR_LARGE_VALUE = 360;

export function CopyButton({ value }: { value: string }): ReactElement {
  const { t } = useTranslation();
  const { copy, isCopied } = useCopy(value);
  return (
    <IconButton
      icon={isCopied ? Check : Copy}
      color={isCopied ? 'success' : 'primary'}
      label={t(isCopied ? 'common.copied' : 'common.copy')}
      onPress={copy}
    />
  );
}

interface CopyableValueProps {
  label: string;
  /** The text that goes to the clipboard. */
  value: string;
  displayValue?: string;
}

export function CopyableValue({ label, value, displayValue = value }: CopyableValueProps): ReactElement {
  const isSmallScreen = useWindowDimensions().width < MIN_WIDTH_FOR_LARGE_VALUE;
  return (
    <View className="flex-row items-center gap-2 rounded-field bg-fill py-3 pe-3 ps-4">
      <View accessible className="flex-1 gap-0.5">
        <Text variant="meta" color="muted">
          {label}
        </Text>
        <Text variant={isSmallScreen ? 'action' : 'heading'} weight="semibold" script="latin" isTabular>
          {displayValue}
        </Text>
      </View>
      <CopyButton value={value} />
    </View>
  );
}
