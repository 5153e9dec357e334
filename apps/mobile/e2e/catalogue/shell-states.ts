import { goOffline, stubResponse } from '../support/network';
import { FAMILY_NUMBERS, NUMBERS } from '../support/residents';
import { HOLDER } from '../support/seed';
import { defineStates, guardByPin, REVOKED_HOLDER, type ScreenStates } from './screen-state';

const FAMILY = { identityNumbers: FAMILY_NUMBERS };

export const SHELL_STATES: ScreenStates = {
  ...defineStates(
    { path: '/' },
    {
      welcome: {
        seed: { settings: { language: undefined } },
        expectedKey: 'language.names.hi',
        isEnglishOnly: true,
      },
      'fresh-start': {
        seed: { settings: { hasFreshStartNotice: true } },
        expectedKey: 'shell.freshStartTitle',
      },
      'launch-failure': {
        seed: { ...HOLDER, pinRecord: null },
        expectedKey: 'shell.launchFailedTitle',
        hasFixedLanguage: true,
      },
      crash: {
        ...guardByPin('/history'),
        arrange: (phone) => stubResponse(phone, '/authentication-history', [null]),
        expectedKey: 'shell.crashTitle',
      },
      'not-found': { path: '/no-such-page', expectedKey: 'shell.notFoundTitle' },
      'home-guest': { expectedKey: 'home.guestTitle' },
      'home-offline': {
        arrange: goOffline,
        act: (phone) => phone.press('services.titles.document'),
        expectedKey: 'errors.offline',
        hasFixedLanguage: true,
      },
      'home-holder': { seed: HOLDER, expectedKey: 'profiles.open' },
      'home-long-name': { seed: { identityNumbers: [NUMBERS.longName] }, expectedKey: 'profiles.open' },
      'home-revoked': { seed: REVOKED_HOLDER, expectedKey: 'profiles.revoked' },
      'home-audience-sheet': {
        seed: FAMILY,
        act: (phone) => phone.press('services.titles.reprint'),
        expectedKey: 'home.audienceTitle',
      },
      'home-qr-sheet': { seed: HOLDER, act: (phone) => phone.press('home.qr'), expectedKey: 'qr.scanHint' },
      'home-switcher-sheet': {
        seed: { identityNumbers: FAMILY_NUMBERS.slice(0, 2) },
        act: (phone) => phone.press('profiles.switch'),
        expectedKey: 'profiles.addAnother',
      },
    },
  ),
  ...defineStates(
    { path: '/settings' },
    {
      'settings-guest': { expectedKey: 'settings.deleteAll' },
      'settings-holder': { seed: HOLDER, expectedKey: 'pin.change' },
      'settings-delete-sheet': {
        act: (phone) => phone.press('settings.deleteAll'),
        expectedKey: 'settings.deleteAllTitle',
      },
      'settings-language': { path: '/language', expectedKey: 'language.names.ur' },
      'settings-privacy': { path: '/privacy', expectedKey: 'privacy.deviceTitle' },
    },
  ),
};
