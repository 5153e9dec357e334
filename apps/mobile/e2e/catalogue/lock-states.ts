import { failRequests, goOffline, stallRequests, stubResponse, timeOutRequests } from '../support/network';
import { HOLDER, type Seed } from '../support/seed';
import { getTimestamp, MINUTE_MS } from './records';
import { defineStates, guardByPin, type ScreenStates } from './screen-state';

const LOCKED_HOLDER: Seed = { ...HOLDER, patchProfile: () => ({ numberLock: 'locked', bioLock: 'locked' }) };
const HISTORY_PATH = '/authentication-history';

export const LOCK_STATES: ScreenStates = {
  ...defineStates(guardByPin('/locks'), {
    locks: { expectedKey: 'locks.states.disabled' },
    'locks-locked': { seed: LOCKED_HOLDER, expectedKey: 'locks.states.locked' },
    'locks-temporarily-unlocked': {
      seed: {
        ...HOLDER,
        patchProfile: () => ({ bioLock: 'tempUnlocked', bioTempUntil: getTimestamp(8 * MINUTE_MS) }),
      },
      expectedKey: 'locks.states.tempUnlocked',
    },
    'locks-offline': { arrange: goOffline, expectedKey: 'errors.offline' },
    'locks-number-sheet': {
      act: (phone) => phone.getRow('switch', 'locks.numberLock').click(),
      expectedKey: 'locks.confirmTitles.lockNumber',
    },
    'locks-biometric-sheet': {
      seed: LOCKED_HOLDER,
      act: (phone) => phone.press('locks.disable'),
      expectedKey: 'locks.confirmTitles.disableBiometricLock',
    },
    'locks-unlock-number-sheet': {
      seed: LOCKED_HOLDER,
      act: (phone) => phone.getRow('switch', 'locks.numberLock').click(),
      expectedKey: 'locks.confirmTitles.unlockNumber',
    },
    'locks-enable-biometric-sheet': {
      act: (phone) => phone.getRow('switch', 'locks.biometricLock').click(),
      expectedKey: 'locks.confirmTitles.enableBiometricLock',
    },
    'locks-sheet-error': {
      seed: LOCKED_HOLDER,
      arrange: (phone) => failRequests(phone, '/biometric-lock'),
      act: (phone) => phone.press('locks.temporaryUnlock').then(() => phone.press('otp.confirmWithTotp')),
      expectedKey: 'errors.authority_unavailable',
    },
  }),
  ...defineStates(guardByPin('/virtual-id'), {
    'virtual-id': { expectedKey: 'common.copy' },
    'virtual-id-loading': {
      arrange: (phone) => stallRequests(phone, '/virtual-id'),
      expectedKey: 'common.loading',
    },
    'virtual-id-error': {
      arrange: (phone) => failRequests(phone, '/virtual-id'),
      expectedKey: 'errors.authority_unavailable',
    },
    'virtual-id-offline': {
      seed: { ...HOLDER, patchProfile: () => ({ virtualId: '9182736450918273' }) },
      arrange: goOffline,
      expectedKey: 'locks.virtualIdOffline',
    },
    'virtual-id-sheet': {
      act: (phone) => phone.press('fields.regenerate'),
      expectedKey: 'locks.regenerateTitle',
    },
  }),
  ...defineStates(guardByPin('/history'), {
    history: { expectedKey: 'history.hint' },
    'history-loading': {
      arrange: (phone) => stallRequests(phone, HISTORY_PATH),
      expectedKey: 'common.loading',
    },
    'history-empty': {
      arrange: (phone) => stubResponse(phone, HISTORY_PATH, []),
      expectedKey: 'history.emptyTitle',
    },
    'history-timeout': {
      arrange: (phone) => timeOutRequests(phone, HISTORY_PATH),
      expectedKey: 'errors.timeout',
    },
    'history-offline': { arrange: goOffline, expectedKey: 'errors.offline' },
  }),
};
