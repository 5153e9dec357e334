import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useStackOptions } from '../../../shared/theme/use-stack-options';
import { useCaptureBlocking } from '../lib/use-capture-blocking';
import { PinGuard } from './pin-guard';

/** The one guard of every route under `(protected)`. */
export function ProtectedLayout(): ReactElement {
  useCaptureBlocking();
  return (
    <Stack
      screenOptions={useStackOptions()}
      screenLayout={({ children }) => <PinGuard>{children}</PinGuard>}
    />
  );
}
