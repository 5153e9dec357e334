import { useIsFocused } from 'expo-router';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { IsContentHiddenContext } from '../../../shared/components/content-visibility';
import { AppMark } from '../../../shared/components/seal';
import { usePinState, useSession } from '../../../shared/runtime/runtime-context';
import { PinScreen } from '../screens/pin-screen';

/**
 * Mounts `children` after the first unlock. A later auto-lock hides them without unmounting, so that a
 * form in progress survives. The cover hides them in the app switcher.
 */
export function PinGuard({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isLocked = usePinState(({ record, isUnlocked }) => record !== undefined && !isUnlocked);
  const isCovered = useSession((session) => !session.isInForeground) && !isLocked;
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <View className="flex-1">
      <View aria-hidden={isLocked || isCovered} style={{ flex: 1, display: isLocked ? 'none' : 'flex' }}>
        <IsContentHiddenContext value={isLocked || isCovered}>
          {hasBeenUnlocked ? children : null}
        </IsContentHiddenContext>
      </View>
      {isLocked && isFocused ? <PinScreen title={t('pin.enter')} isBiometricUnlockAllowed /> : null}
      {isCovered ? (
        <View className="absolute inset-0 items-center justify-center bg-background">
          <AppMark size={88} />
        </View>
      ) : null}
    </View>
  );
}
