import { getTotpStep } from '../../src/features/totp/lib/totp';
import {
  completeForm,
  completeRetrieval,
  confirmWithWrongOtp,
  fillAddress,
  fillIdentifier,
  solveCaptcha,
  submitContactVerification,
  submitForm,
} from '../support/forms';
import { failRequests, goOffline, stallRequests, stubResponse, timeOutRequests } from '../support/network';
import type { Phone } from '../support/phone';
import { MEERA, NUMBERS } from '../support/residents';
import { HOLDER } from '../support/seed';
import { MINUTE_MS } from './records';
import { defineStates, guardByPin, REVOKED_HOLDER, type ScreenStates } from './screen-state';

const FROZEN_TIME_MS = Date.parse('2027-01-01T10:00:12Z');

const FORM_IDS = [
  'document',
  'reprint',
  'addressUpdate',
  'ekyc',
  'verifyNumber',
  'verifyContact',
  'retrieve',
  'addressLetter',
  'virtualId',
  'lockNumber',
  'unlockNumber',
];

const FORM_STATES: ScreenStates = Object.fromEntries(
  FORM_IDS.map((serviceId) => [
    `form-${serviceId}`,
    { path: `/service/${serviceId}`, expectedKey: 'captcha.image' },
  ]),
);

function submitVerification(phone: Phone, identityNumber: string) {
  return submitForm(phone, identityNumber, 'services.verify');
}

export const SERVICE_STATES: ScreenStates = {
  ...FORM_STATES,
  ...defineStates(
    { path: '/service/reprint' },
    {
      'form-loading': { arrange: (phone) => stallRequests(phone, '/captcha'), expectedKey: 'common.loading' },
      'form-captcha-error': {
        arrange: (phone) => failRequests(phone, '/captcha'),
        expectedKey: 'errors.authority_unavailable',
      },
      'form-offline': { arrange: goOffline, expectedKey: 'errors.offline' },
      'form-invalid': {
        act: (phone) => fillIdentifier(phone, '999901184822').then(() => phone.press('otp.send')),
        expectedKey: 'validation.invalidNumber',
      },
      'form-english-only': {
        path: '/service/addressUpdate',
        act: (phone) => phone.fill('fields.addressLine1', 'சென்னை'),
        expectedKey: 'validation.englishOnly',
        hasFixedLanguage: true,
      },
      'form-wrong-captcha': {
        act: async (phone) => {
          await fillIdentifier(phone);
          await solveCaptcha(phone, '135791');
          await phone.press('otp.send');
        },
        expectedKey: 'errors.invalid_captcha',
      },
      'form-timeout': {
        arrange: (phone) => timeOutRequests(phone, '/otp'),
        act: submitForm,
        expectedKey: 'errors.timeout',
      },
      'form-number-locked': {
        arrange: (phone) => stubResponse(phone, '/otp', { code: 'number_locked' }, 403),
        act: submitForm,
        expectedKey: 'errors.number_locked',
      },
      'form-discard-sheet': {
        act: (phone) => fillIdentifier(phone).then(() => phone.press('common.back')),
        expectedKey: 'common.discardTitle',
      },
      'form-address-review': {
        path: '/service/addressUpdate',
        act: (phone) =>
          fillAddress(phone).then(() => submitForm(phone, MEERA.identityNumber, 'services.review')),
        expectedKey: 'services.reviewTitle',
      },
      otp: { act: submitForm, expectedKey: 'otp.sentTo' },
      'otp-guest-totp': {
        act: async (phone) => {
          await phone.getControl('radio', 'profiles.actions.totp').click();
          await submitForm(phone, MEERA.identityNumber, 'common.continue');
        },
        expectedKey: 'otp.totpHint',
      },
      'otp-wrong': {
        act: (phone) => submitForm(phone).then(() => confirmWithWrongOtp(phone)),
        expectedKey: 'errors.invalid_otp',
      },
      'otp-expired': {
        arrange: ({ page }) => page.clock.install(),
        act: async (phone) => {
          await submitForm(phone);
          await phone.expectText('otp.title');
          await phone.page.clock.fastForward(11 * MINUTE_MS);
        },
        expectedKey: 'otp.expired',
      },
      'otp-error': {
        arrange: (phone) => failRequests(phone, '/service'),
        act: completeForm,
        expectedKey: 'errors.authority_unavailable',
      },
      'otp-blocked': {
        seed: { settings: { otpBlockEndTimes: { 'reprint:guest': Date.now() + 30 * MINUTE_MS } } },
        expectedKey: 'otp.blockedTitle',
      },
      'result-request': { act: completeForm, expectedKey: 'services.submittedTitle' },
      'result-file': { path: '/service/ekyc', act: completeForm, expectedKey: 'files.readyTitle' },
      'result-virtual-id': { path: '/service/virtualId', act: completeForm, expectedKey: 'common.done' },
      'result-number-unlocked': {
        path: '/service/unlockNumber',
        arrange: (phone) => stubResponse(phone, '/unlock', { numberLock: 'unlocked' }),
        act: completeForm,
        expectedKey: 'locks.numberUnlocked',
      },
      'result-retrieved': {
        path: '/service/retrieve',
        act: (phone) => completeRetrieval(phone, MEERA.email),
        expectedKey: 'services.retrievedTitle',
      },
    },
  ),
  ...defineStates(
    { path: '/service/verifyNumber' },
    {
      'result-number-active': {
        act: (phone) => submitVerification(phone, MEERA.identityNumber),
        expectedKey: 'services.verification.active',
      },
      'result-number-deactivated': {
        act: (phone) => submitVerification(phone, NUMBERS.deactivated),
        expectedKey: 'services.verification.deactivated',
      },
      'result-number-not-found': {
        act: (phone) => submitVerification(phone, NUMBERS.unassigned),
        expectedKey: 'services.verification.notFound',
      },
      'result-contact-matches': {
        path: '/service/verifyContact',
        act: (phone) => submitContactVerification(phone, MEERA.email),
        expectedKey: 'services.verification.contactMatches',
      },
      'result-contact-differs': {
        path: '/service/verifyContact',
        act: (phone) => submitContactVerification(phone, 'someone@example.org'),
        expectedKey: 'services.verification.contactDiffers',
      },
    },
  ),
  ...defineStates(guardByPin('/my-service/document'), {
    'holder-form': { expectedKey: 'services.hints.document' },
    'holder-form-revoked': { seed: REVOKED_HOLDER, expectedKey: 'profiles.revoked' },
    'holder-confirm-sheet': {
      act: (phone) => phone.press('common.continue'),
      expectedKey: 'otp.confirmWithTotp',
    },
    'holder-confirm-sheet-waiting': {
      // A real response would correct the frozen clock through its Date header.
      arrange: (phone) =>
        failRequests(phone, '/keys').then(() => phone.page.clock.setFixedTime(FROZEN_TIME_MS)),
      seed: { ...HOLDER, patchProfile: () => ({ consumedTotpStep: getTotpStep(FROZEN_TIME_MS) }) },
      act: (phone) => phone.press('common.continue'),
      expectedKey: 'otp.nextTotpIn',
    },
  }),
};
