import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useStackOptions } from '../../../shared/theme/use-stack-options';
import { TrustedKeySync } from '../../qr/components/trusted-key-sync';
import { LiveStatusSync } from '../../requests/components/live-status-sync';
import { FreshStartSheet } from './fresh-start-sheet';

export function MainLayout(): ReactElement {
  return (
    <>
      <Stack screenOptions={useStackOptions()} />
      <FreshStartSheet />
      <TrustedKeySync />
      <LiveStatusSync />
    </>
  );
}
