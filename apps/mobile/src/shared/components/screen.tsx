import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasLargeText } from '../lib/use-has-large-text';
import { useIsOnline } from '../runtime/runtime-context';
import { Notice } from './notice';

export const SCREEN_PADDING = 20;
export const TAB_BAR_HEIGHT = 72;
const CONTENT_GAP = 18;

/** The padding of scrolling content, clear of the home bar and, on a tab, of the floating tab bar. */
export function useContentPadding(isTab: boolean): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return {
    padding: SCREEN_PADDING,
    paddingTop: 14,
    paddingBottom: bottom + SCREEN_PADDING + (isTab ? TAB_BAR_HEIGHT + 12 : 0),
  };
}

/** Renders nothing while the phone is online. */
export function OfflineBanner({
  message,
  className,
}: {
  message: string;
  className?: string;
}): ReactElement | null {
  if (useIsOnline()) return null;
  return (
    <View className={className}>
      <Notice tone="warning" message={message} />
    </View>
  );
}

interface ScreenFrameProps extends PropsWithChildren {
  header?: ReactNode;
}

/** The background, safe area and header of a screen whose content scrolls by itself. */
export function ScreenFrame({ header, children }: ScreenFrameProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top + 6 }}>
      <View className="pb-1">{header}</View>
      {children}
    </View>
  );
}

interface ScreenProps extends ScreenFrameProps {
  isTab?: boolean;
  /** Shown in a banner while the phone is offline. */
  offlineMessage?: string;
  /** The main action. It stays at the bottom and rises above the keyboard. */
  footer?: ReactNode;
}

export function Screen({
  header,
  isTab = false,
  offlineMessage,
  footer,
  children,
}: ScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const padding = useContentPadding(isTab);
  const [footerHeight, setFooterHeight] = useState(0);
  // With large text, a fixed banner or footer and the keyboard would leave no room for the fields.
  const hasLargeText = useHasLargeText();
  const isFooterFixed = !hasLargeText && Boolean(footer);

  return (
    <ScreenFrame header={header}>
      {offlineMessage && !hasLargeText ? (
        <OfflineBanner message={offlineMessage} className="px-5 pb-1 pt-2" />
      ) : null}
      <KeyboardAwareScrollView
        bottomOffset={(isFooterFixed ? footerHeight : 0) + 2 * SCREEN_PADDING}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        style={{ flex: 1 }}
        contentContainerStyle={[
          { flexGrow: 1, gap: CONTENT_GAP },
          padding,
          isFooterFixed && { paddingBottom: SCREEN_PADDING },
        ]}
      >
        {offlineMessage && hasLargeText ? <OfflineBanner message={offlineMessage} /> : null}
        {children}
        {footer && !isFooterFixed ? <View className="grow justify-end gap-2.5">{footer}</View> : null}
      </KeyboardAwareScrollView>
      {isFooterFixed ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottom)}
            className="gap-2.5 bg-background px-5 pt-2.5"
            style={{ paddingBottom: bottom + 14 }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}
