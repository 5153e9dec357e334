import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRuntime, useSession } from '../runtime/runtime-context';
import { Appear } from './appear';
import { Notice } from './notice';

const DISPLAY_MS = 4000;

export function ToastHost(): ReactElement | null {
  const { session } = useRuntime();
  const toast = useSession((state) => state.toast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => session.setState({ toast: undefined }), DISPLAY_MS);
    return () => clearTimeout(timeout);
  }, [session, toast]);

  if (!toast) return null;
  return (
    <View className="pointer-events-none absolute inset-x-3" style={{ top: top + 8 }}>
      <Appear offset={-16} style={{ borderRadius: 16, boxShadow: '0 8px 24px rgba(6, 12, 23, 0.25)' }}>
        <Notice tone={toast.tone} message={toast.message} />
      </Appear>
    </View>
  );
}
