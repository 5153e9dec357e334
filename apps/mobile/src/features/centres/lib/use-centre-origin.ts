import { useQuery } from '@tanstack/react-query';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { useState } from 'react';
import { FIELD_SCHEMAS } from '../../../shared/lib/field-schemas';
import { usePermission, type Permission } from '../../../shared/runtime/use-permission';
import type { CentreOrigin } from '../../../shared/storage/records';
import { getPosition } from './get-position';

const LOCATION_PERMISSION = {
  name: 'location',
  get: getForegroundPermissionsAsync,
  request: requestForegroundPermissionsAsync,
};

export interface CentreOriginState {
  origin: CentreOrigin | undefined;
  permission: Permission;
  isPinCodeMode: boolean;
  hasLocationFailed: boolean;
  pinCode: string;
  setPinCode: (pinCode: string) => void;
  switchToPinCode: () => void;
  switchToLocation: () => void;
}

/** Searches from the phone's position, or from a PIN code when the user prefers it or no position is available. */
export function useCentreOrigin(): CentreOriginState {
  const permission = usePermission(LOCATION_PERMISSION);
  const [isPinCodePreferred, setIsPinCodePreferred] = useState(false);
  const [pinCode, setPinCode] = useState('');
  const position = useQuery({
    queryKey: ['position'],
    queryFn: getPosition,
    enabled: permission.status === 'granted',
    gcTime: 0,
  });

  const hasLocationFailed = position.isError && !position.isFetching;
  const isPinCodeMode = isPinCodePreferred || permission.status === 'denied' || hasLocationFailed;
  const pinCodeOrigin = FIELD_SCHEMAS.pinCode.safeParse(pinCode).success ? { pin: pinCode } : undefined;

  function switchToLocation(): void {
    setIsPinCodePreferred(false);
    if (permission.status === 'granted') void position.refetch();
    else if (permission.canAskAgain) permission.request();
    else permission.openSettings();
  }

  return {
    origin: isPinCodeMode ? pinCodeOrigin : position.data,
    permission,
    isPinCodeMode,
    hasLocationFailed,
    pinCode,
    setPinCode,
    switchToPinCode: () => setIsPinCodePreferred(true),
    switchToLocation,
  };
}
