import type { ServiceRequest, ShareFile } from '../../src/shared/storage/records';
import { getProfileId } from '../support/seed';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export function getTimestamp(offsetMs: number) {
  return new Date(Date.now() + offsetMs).toISOString();
}

export const SHARE_FILE: ShareFile = {
  id: 'file-0',
  profileId: getProfileId(0),
  kind: 'ekyc',
  localPath: 'mohar-ekyc-0.zip',
  shareCode: 'K7M2',
  createdAt: getTimestamp(-90 * MINUTE_MS),
};

const STATUS_HISTORIES = {
  submitted: ['submitted'],
  inProcess: ['submitted', 'inProcess'],
  completed: ['submitted', 'inProcess', 'completed'],
  rejected: ['submitted', 'inProcess', 'rejected'],
} as const;

function buildRequest(
  requestNumber: string,
  dayCount: number,
  fields: Pick<ServiceRequest, 'type' | 'status'> & Partial<ServiceRequest>,
): ServiceRequest {
  const getStepTime = (stepIndex: number) => getTimestamp(-dayCount * DAY_MS + stepIndex * 200 * MINUTE_MS);
  return {
    id: requestNumber,
    requestNumber,
    identifierSuffix: '4821',
    submittedAt: getStepTime(0),
    lastCheckedAt: getTimestamp(-5 * MINUTE_MS),
    history: STATUS_HISTORIES[fields.status].map((status, index) => ({
      status,
      changedAt: getStepTime(index),
    })),
    ...fields,
  };
}

export const REQUESTS = {
  submitted: buildRequest('K4TQ7ZMD2XWB6HNA', 1, { type: 'reprint', status: 'submitted' }),
  inProcess: buildRequest('R5PJ3CVE7LYS2GUF', 2, { type: 'addressLetter', status: 'inProcess' }),
  completed: buildRequest('W2DN6AHK4QZT5MXC', 4, {
    type: 'addressUpdate',
    status: 'completed',
    profileId: getProfileId(0),
  }),
  rejected: buildRequest('B7FY2SGL5RVE3JPU', 9, {
    type: 'addressUpdate',
    status: 'rejected',
    rejectionReason: 'addressNotVerified',
  }),
  withFile: buildRequest('H3XM5TKC7NQA4WDZ', 12, {
    type: 'ekyc',
    status: 'completed',
    shareFileId: SHARE_FILE.id,
  }),
};
