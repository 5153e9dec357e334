import type { Schemas } from '../../src/shared/api/api-types';
import {
  buildClaim169Payload,
  buildQrCodes,
  buildSecureQrPayload,
  createQrSigningKey,
  getCardSignerJwk,
  modifyClaim169Field,
  TEST_QR_JWK,
  TEST_QR_RESIDENT,
} from '../../test/qr-fixtures';
import { denyPermissions, drawQrCode, grantCamera, pickImage } from '../support/device';
import { failRequests, goOffline, stubResponse } from '../support/network';
import type { Phone } from '../support/phone';
import { MEERA, NUMBERS } from '../support/residents';
import { HOLDER, type Seed } from '../support/seed';
import { DAY_MS, SHARE_FILE } from './records';
import { defineStates, guardByPin, REVOKED_HOLDER, type ScreenStates } from './screen-state';

function buildExpiringHolder(dayCount: number): Seed {
  const expiresAt = new Date(Date.now() + dayCount * DAY_MS);
  return { ...HOLDER, patchProfile: () => ({ qrCodes: buildQrCodes(TEST_QR_RESIDENT, { expiresAt }) }) };
}

async function scanPayload(phone: Phone, qrPayload: string) {
  await pickImage(phone, await drawQrCode(qrPayload));
}

async function scanIssuedCode(phone: Phone, identityNumber: string, preset: Schemas['DisclosurePreset']) {
  const { qrCodes } = await phone.server.registerResident(identityNumber);
  await scanPayload(phone, qrCodes[preset] ?? '');
}

async function breakCamera(phone: Phone) {
  await grantCamera(phone);
  await phone.page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('camera is busy', 'NotReadableError'));
  });
}

export const QR_STATES: ScreenStates = {
  ...defineStates(guardByPin('/qr'), {
    qr: { expectedKey: 'qr.image' },
    'qr-full-long-name': {
      seed: { identityNumbers: [NUMBERS.longName] },
      act: (phone) => phone.getControl('radio', 'qr.presets.full').click(),
      expectedKey: 'qr.shown.full',
    },
    'qr-age': {
      act: (phone) => phone.getControl('radio', 'qr.presets.ageOver18').click(),
      expectedKey: 'qr.over18',
    },
    'qr-child': { seed: { identityNumbers: [NUMBERS.child] }, expectedKey: 'qr.image' },
    'qr-expiring': { seed: buildExpiringHolder(12), expectedKey: 'qr.expiring' },
    'qr-expired': { seed: buildExpiringHolder(-1), expectedKey: 'qr.expired' },
  }),
  ...defineStates(
    { path: '/scan' },
    {
      'scan-permission': { expectedKey: 'scan.permissionTitle' },
      'scan-denied': { arrange: denyPermissions, expectedKey: 'scan.deniedTitle' },
      'scan-viewfinder': { arrange: grantCamera, expectedKey: 'scan.aim' },
      'scan-camera-failed': { arrange: breakCamera, expectedKey: 'scan.cameraFailedTitle' },
      'scan-valid': {
        act: (phone) => scanIssuedCode(phone, MEERA.identityNumber, 'full'),
        expectedKey: 'scan.statuses.valid',
      },
      'scan-valid-long-name': {
        act: (phone) => scanIssuedCode(phone, NUMBERS.longName, 'full'),
        expectedKey: 'scan.statuses.valid',
      },
      'scan-valid-age': {
        act: (phone) => scanIssuedCode(phone, MEERA.identityNumber, 'ageOver18'),
        expectedKey: 'qr.over18',
      },
    },
  ),
  ...defineStates(
    {
      path: '/scan',
      arrange: (phone) => stubResponse(phone, '/keys', { keys: [TEST_QR_JWK, getCardSignerJwk()] }),
    },
    {
      'scan-valid-printed-card': {
        act: (phone) => scanPayload(phone, buildSecureQrPayload()),
        expectedKey: 'scan.statuses.valid',
      },
      'scan-tampered': {
        act: (phone) => scanPayload(phone, modifyClaim169Field(buildClaim169Payload(), 'Meera', 'Veera')),
        expectedKey: 'scan.statuses.tampered',
      },
      'scan-expired': {
        act: (phone) => scanPayload(phone, buildClaim169Payload({ issuedAt: new Date('2020-01-01') })),
        expectedKey: 'scan.statuses.expired',
      },
      'scan-unverifiable': {
        act: (phone) =>
          scanPayload(phone, buildClaim169Payload({ signingKey: createQrSigningKey('unknown') })),
        expectedKey: 'scan.statuses.unverifiable',
      },
      'scan-unsupported': {
        act: (phone) => scanPayload(phone, 'upi://pay?pa=shop@example'),
        expectedKey: 'scan.statuses.unsupportedFormat',
      },
    },
  ),
  ...defineStates(guardByPin('/share'), {
    'share-qr': { expectedKey: 'files.qrHint' },
    'share-ekyc-recent-files': {
      seed: { ...HOLDER, shareFiles: [SHARE_FILE] },
      act: (phone) => phone.getControl('radio', 'files.kinds.ekyc').click(),
      expectedKey: 'services.hints.ekyc',
    },
    'share-error': {
      arrange: (phone) => failRequests(phone, '/share'),
      act: (phone) => phone.press('files.create'),
      expectedKey: 'errors.authority_unavailable',
    },
    'share-offline': { arrange: goOffline, expectedKey: 'errors.offline' },
    'share-revoked': { seed: REVOKED_HOLDER, expectedKey: 'profiles.revoked' },
  }),
  ...defineStates(guardByPin(`/file/${SHARE_FILE.id}`), {
    'file-saved': { seed: { ...HOLDER, shareFiles: [SHARE_FILE] }, expectedKey: 'files.readyTitle' },
    'file-deleted': { expectedKey: 'files.expiredTitle' },
  }),
};
