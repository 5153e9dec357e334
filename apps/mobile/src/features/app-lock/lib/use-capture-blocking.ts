import { useEffect } from 'react';
import { useRuntime } from '../../../shared/runtime/runtime-context';

// Several protected stacks can be mounted at once, and capture stays blocked until the last one unmounts.
let mountedCount = 0;

export function useCaptureBlocking(): void {
  const { device } = useRuntime();
  useEffect(() => {
    if (++mountedCount === 1) void device.setCaptureBlocked(true);
    return () => {
      if (--mountedCount === 0) void device.setCaptureBlocked(false);
    };
  }, [device]);
}
