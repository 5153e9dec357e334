import { completeForm, confirmWithOtp, createPin, submitForm } from '../support/forms';
import { goOffline, timeOutRequests } from '../support/network';
import { FAMILY_NUMBERS, NUMBERS } from '../support/residents';
import { HOLDER, getProfileId } from '../support/seed';
import { MINUTE_MS } from './records';
import { defineStates, guardByPin, REVOKED_HOLDER, type ScreenStates } from './screen-state';

const WRONG_PIN = '1397';

export const PROFILE_STATES: ScreenStates = {
  ...defineStates(
    { path: '/register' },
    {
      'register-form': { expectedKey: 'captcha.image' },
      'register-create-pin': { act: completeForm, expectedKey: 'pin.create' },
      'register-pin-mismatch': {
        act: (phone) => completeForm(phone).then(() => createPin(phone, WRONG_PIN)),
        expectedKey: 'pin.mismatch',
      },
      'register-mobile-mismatch': {
        ...guardByPin('/register'),
        act: async (phone) => {
          await submitForm(phone, NUMBERS.otherMobile);
          await confirmWithOtp(phone, (await phone.server.getResident(NUMBERS.otherMobile)).mobile);
        },
        expectedKey: 'errors.mobile_mismatch',
      },
      'register-profile-limit': {
        seed: { identityNumbers: FAMILY_NUMBERS },
        needsPin: true,
        act: (phone) => submitForm(phone, NUMBERS.fourthWithSameMobile),
        expectedKey: 'errors.profile_limit',
      },
    },
  ),
  ...defineStates(
    { path: '/identity', seed: HOLDER },
    {
      'profiles-empty': { seed: {}, expectedKey: 'profiles.emptyTitle' },
      'profiles-one': { expectedKey: 'profiles.addAnother' },
      'profiles-three': { seed: { identityNumbers: FAMILY_NUMBERS }, expectedKey: 'profiles.limitHint' },
      'profiles-delete-sheet': {
        act: (phone) => phone.press('profiles.deleteLabel'),
        expectedKey: 'profiles.deleteTitle',
      },
      'profiles-delete-pin': { path: `/delete-profile/${getProfileId(0)}`, expectedKey: 'pin.enterToDelete' },
    },
  ),
  ...defineStates(
    { path: '/profile', seed: HOLDER },
    {
      'pin-entry': { expectedKey: 'pin.enter' },
      'pin-wrong': { act: (phone) => phone.enterPin(WRONG_PIN), expectedKey: 'pin.wrong' },
      'pin-locked-out': {
        seed: { ...HOLDER, pinRecord: { failedPinCount: 5, lockedUntil: Date.now() + 30 * MINUTE_MS } },
        expectedKey: 'pin.lockedBody',
      },
      'pin-exhausted': {
        seed: { ...HOLDER, pinRecord: { failedPinCount: 10 } },
        expectedKey: 'pin.exhaustedBody',
      },
      'pin-forgot-sheet': { act: (phone) => phone.press('pin.forgot'), expectedKey: 'pin.forgotTitle' },
      'pin-change-current': { path: '/change-pin', expectedKey: 'pin.enterCurrent' },
      'pin-change-new': { ...guardByPin('/change-pin'), expectedKey: 'pin.create' },
      'pin-biometric-unavailable': {
        ...guardByPin('/biometric-unlock'),
        expectedKey: 'pin.biometricUnavailable',
      },
      'pin-biometric-enabled': {
        ...guardByPin('/biometric-unlock'),
        seed: { ...HOLDER, pinRecord: { isBiometricUnlockEnabled: true } },
        expectedKey: 'pin.biometricBody',
      },
    },
  ),
  ...defineStates(guardByPin('/profile'), {
    profile: { expectedKey: 'profiles.lastSynced' },
    'profile-long-name-revealed': {
      seed: { identityNumbers: [NUMBERS.longName] },
      act: (phone) => phone.press('profiles.showNumber'),
      expectedKey: 'profiles.hideNumber',
    },
    'profile-birth-year-locked': {
      seed: { identityNumbers: [NUMBERS.birthYearOnly], patchProfile: () => ({ numberLock: 'locked' }) },
      expectedKey: 'profiles.numberLocked',
    },
    'profile-offline': { arrange: goOffline, expectedKey: 'profiles.offline' },
    'profile-refresh-timeout': {
      arrange: (phone) => timeOutRequests(phone, '/profile/refresh'),
      act: (phone) => phone.press('profiles.refresh'),
      expectedKey: 'errors.timeout',
    },
    'profile-revoked': { seed: REVOKED_HOLDER, expectedKey: 'profiles.revoked' },
  }),
  ...defineStates(guardByPin('/totp'), {
    totp: { expectedKey: 'totp.hint' },
    'totp-revoked': { seed: REVOKED_HOLDER, expectedKey: 'profiles.revoked' },
  }),
};
