import { useFocusEffect } from 'expo-router';
import { useCallback, useContext } from 'react';
import { IsContentHiddenContext } from '../../../shared/components/content-visibility';
import { useRuntime } from '../../../shared/runtime/runtime-context';

/** Keeps full brightness while the screen is visible, which helps another camera read a dense code. */
export function useRaisedBrightness(): void {
  const { device } = useRuntime();
  const isHidden = useContext(IsContentHiddenContext);
  useFocusEffect(
    useCallback(() => {
      if (isHidden) return;
      // The code still shows at the current brightness if the phone rejects the change.
      const raising = device.raiseBrightness().catch(() => undefined);
      return () => void raising.then((restoreBrightness) => restoreBrightness?.());
    }, [device, isHidden]),
  );
}
