import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCopy } from '../runtime/use-copy';
import { IconButton } from './button';
import { Text } from './text';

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
  return (
    <View className="flex-row items-center gap-2 rounded-field bg-fill py-3 pe-3 ps-4">
      <View accessible className="flex-1 gap-0.5">
        <Text variant="meta" color="muted">
          {label}
        </Text>
        <Text variant="heading" weight="semibold" script="latin" isTabular>
          {displayValue}
        </Text>
      </View>
      <CopyButton value={value} />
    </View>
  );
}
