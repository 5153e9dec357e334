import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { goBack } from '../lib/navigation';
import { useIsNarrow } from '../lib/use-is-narrow';
import type { ColorName } from '../theme/colors';
import { IconButton } from './button';
import { Text } from './text';

interface HeaderProps {
  title?: string;
  action?: ReactNode;
  color?: ColorName;
  onBack?: () => void;
}

export function Header({ title, action, color, onBack = goBack }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const titleVariant = useIsNarrow() ? 'action' : 'heading';
  return (
    <View className="min-h-12 flex-row items-center gap-1 px-3">
      <IconButton icon={ChevronLeft} label={t('common.back')} color={color} onPress={onBack} isDirectional />
      <View className="flex-1">
        {title ? (
          <Text
            role="heading"
            variant={titleVariant}
            weight="semibold"
            color={color}
            isCentered
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View className="w-11">{action}</View>
    </View>
  );
}

/** The header of a tab's root screen. `children` are its actions. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View className="min-h-12 flex-row items-center gap-2 px-5">
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.4} className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}

export interface StepProgress {
  stepNumber: number;
  stepCount: number;
}

export function StepIndicator({ stepNumber, stepCount }: StepProgress): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.step', { stepNumber, stepCount })}
      className="flex-row gap-1.5 px-5 pt-2"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={`h-1 flex-1 rounded-full ${index < stepNumber ? 'bg-primary' : 'bg-border'}`}
        />
      ))}
    </View>
  );
}
