import type { ServiceRequest } from '../../src/shared/storage/records';
import { submitRequestNumber } from '../support/forms';
import { goOffline, timeOutRequests } from '../support/network';
import { HOLDER } from '../support/seed';
import { REQUESTS, SHARE_FILE } from './records';
import { defineStates, type ScreenStates } from './screen-state';

function getRequestPath({ requestNumber }: ServiceRequest) {
  return `/requests?selected=${requestNumber}`;
}

export const REQUEST_STATES: ScreenStates = {
  ...defineStates(
    { path: '/requests', seed: { requests: Object.values(REQUESTS), shareFiles: [SHARE_FILE] } },
    {
      'requests-empty': { seed: {}, expectedKey: 'requests.emptyTitle' },
      'requests-submitted': { expectedKey: 'requests.remove' },
      'requests-in-process': { path: getRequestPath(REQUESTS.inProcess), expectedKey: 'requests.remove' },
      'requests-completed': {
        seed: { ...HOLDER, requests: [REQUESTS.completed] },
        expectedKey: 'profiles.refresh',
      },
      'requests-rejected': { seed: { requests: [REQUESTS.rejected] }, expectedKey: 'requests.submitAgain' },
      'requests-file': {
        seed: { requests: [REQUESTS.withFile], shareFiles: [SHARE_FILE] },
        expectedKey: 'files.open',
      },
      'requests-offline': { arrange: goOffline, expectedKey: 'requests.offline' },
      'requests-timeout': {
        arrange: (phone) => timeOutRequests(phone, '/status'),
        act: (phone) => phone.press('requests.refresh'),
        expectedKey: 'errors.timeout',
      },
      'requests-remove-sheet': {
        act: (phone) => phone.press('requests.remove'),
        expectedKey: 'requests.removeTitle',
      },
    },
  ),
  ...defineStates(
    { path: '/track' },
    {
      track: { expectedKey: 'requests.trackSubmit' },
      'track-not-found': {
        act: (phone) => submitRequestNumber(phone, REQUESTS.submitted.requestNumber),
        expectedKey: 'errors.request_not_found',
      },
    },
  ),
};
