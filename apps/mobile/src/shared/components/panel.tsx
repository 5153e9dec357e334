import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

export function Panel({ className = '', children }: PropsWithChildren<{ className?: string }>): ReactElement {
  return <View className={`rounded-card border border-border bg-surface p-5 ${className}`}>{children}</View>;
}
