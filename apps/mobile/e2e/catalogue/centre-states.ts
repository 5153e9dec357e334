import { denyPermissions, grantLocation } from '../support/device';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { defineStates } from './screen-state';

export const CENTRE_STATES = defineStates(
  { path: '/centres' },
  {
    'centres-permission': { expectedKey: 'centres.permissionTitle' },
    'centres-denied': { arrange: denyPermissions, expectedKey: 'centres.denied' },
    'centres-location-failed': {
      arrange: (phone) => grantLocation(phone).then(() => phone.page.context().setGeolocation(null)),
      expectedKey: 'centres.locationFailed',
    },
    'centres-loading': {
      arrange: (phone) => grantLocation(phone).then(() => stallRequests(phone, '/centres')),
      expectedKey: 'centres.nearYou',
    },
    'centres-nearby': { arrange: grantLocation, expectedKey: 'centres.directions' },
    'centres-pin-code': {
      act: (phone) => phone.press('centres.usePinCode').then(() => phone.fill('fields.pinCode', '560038')),
      expectedKey: 'centres.directions',
    },
    'centres-empty': {
      arrange: grantLocation,
      act: (phone) => phone.fill('centres.filter', 'Lighthouse'),
      expectedKey: 'centres.emptyTitle',
    },
    'centres-error': {
      arrange: (phone) => grantLocation(phone).then(() => failRequests(phone, '/centres')),
      expectedKey: 'errors.authority_unavailable',
    },
    'centres-offline': { arrange: goOffline, expectedKey: 'errors.offline' },
    'centres-offline-cached': {
      arrange: grantLocation,
      act: (phone) => phone.expectText('centres.directions').then(() => goOffline(phone)),
      expectedKey: 'centres.offline',
    },
  },
);
