import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ScreenMessage } from '../../../shared/components/screen-message';
import { ThemeRoot } from '../../../shared/theme/theme-context';

interface FailureMessageProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  body: string;
}

/** A whole screen that needs no provider of the root layout, for when that layout is not mounted. */
export function FailureMessage(props: FailureMessageProps): ReactElement {
  return (
    <ThemeRoot>
      <ScrollView className="bg-background" contentContainerStyle={{ flexGrow: 1, padding: 20 }}>
        <ScreenMessage tone="danger" {...props} />
      </ScrollView>
    </ThemeRoot>
  );
}
