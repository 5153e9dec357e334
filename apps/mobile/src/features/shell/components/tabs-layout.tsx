import { LinearGradient } from 'expo-linear-gradient';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../shared/components/icon';
import { TAB_BAR_HEIGHT } from '../../../shared/components/screen';
import { Text } from '../../../shared/components/text';
import { playHaptic } from '../../../shared/lib/haptics';
import { useColors } from '../../../shared/theme/theme-context';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.home', icon: House },
  { routeName: 'identity', labelKey: 'tabs.identity', icon: IdCard },
  { routeName: 'requests', labelKey: 'tabs.requests', icon: ListChecks },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: Settings },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="absolute inset-x-3 flex-row rounded-[36px] border border-border bg-surface px-2"
      style={{
        bottom: Math.max(insets.bottom, 12),
        minHeight: TAB_BAR_HEIGHT,
        boxShadow: '0 8px 24px rgba(6, 12, 23, 0.14)',
      }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              playHaptic('selection');
              navigation.navigate(routeName);
            }}
            className="min-w-[52px] shrink grow items-center justify-center gap-0.5 py-2 active:opacity-60"
          >
            <View
              className={`h-[30px] w-[52px] items-center justify-center rounded-full ${isSelected ? 'bg-primary-soft' : ''}`}
            >
              <Icon icon={icon} color={color} size={21} />
            </View>
            <Text variant="tab" color={color} isCentered maxFontSizeMultiplier={1.15} className="max-w-full">
              {t(labelKey)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

/** Fades scrolling content out under the floating bar. */
function TabBarBackdrop({ height }: { height: number }): ReactElement {
  const { background } = useColors();
  return (
    <LinearGradient
      colors={[`${background}00`, background]}
      locations={[0, 0.7]}
      style={{ position: 'absolute', start: 0, end: 0, bottom: 0, height, pointerEvents: 'none' }}
    />
  );
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <TabBarBackdrop height={props.insets.bottom + TAB_BAR_HEIGHT + 28} />
          <TabBar {...props} />
        </>
      )}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
