import pLimit from 'p-limit';
import type { Schemas } from '../../../shared/api/api-types';
import { getErrorCode } from '../../../shared/lib/app-error';
import { generateId } from '../../../shared/lib/random';
import type { Runtime } from '../../../shared/runtime/runtime';
import { upsertRecord, type ServiceRequest } from '../../../shared/storage/records';

const MAX_CONCURRENT_CHECKS = 4;

export type NewRequest = Omit<ServiceRequest, 'id' | 'history' | 'submittedAt'> &
  Partial<Pick<ServiceRequest, 'history'>>;

export function isRequestOpen({ status }: ServiceRequest): boolean {
  return status === 'submitted' || status === 'inProcess';
}

export function sortNewestFirst(requests: ServiceRequest[]): ServiceRequest[] {
  return [...requests].sort((left, right) => Date.parse(right.submittedAt) - Date.parse(left.submittedAt));
}

/** Returns `requests` with `newRequest` added, or merged into the record that has its request number. */
export function addRequest(
  { device }: Runtime,
  requests: ServiceRequest[],
  newRequest: NewRequest,
): ServiceRequest[] {
  const submittedAt = newRequest.history?.[0]?.changedAt ?? new Date().toISOString();
  const storedRequest = requests.find(({ requestNumber }) => requestNumber === newRequest.requestNumber);
  const defaults = {
    id: generateId(device),
    submittedAt,
    history: [{ status: newRequest.status, changedAt: submittedAt }],
  };
  return upsertRecord(requests, { ...defaults, ...storedRequest, ...newRequest });
}

export function applyStatusReports(
  { store }: Pick<Runtime, 'store'>,
  reports: Schemas['StatusReport'][],
): Promise<void> {
  const lastCheckedAt = new Date().toISOString();
  const reportsByNumber = new Map(reports.map((report) => [report.requestNumber, report]));
  return store.update(({ requests }) => ({
    requests: requests.map((request) => {
      const report = reportsByNumber.get(request.requestNumber);
      // A slow response can arrive after a newer live update.
      const isCurrent = report && report.history.length >= request.history.length;
      return isCurrent ? { ...request, ...report, lastCheckedAt } : request;
    }),
  }));
}

/**
 * Checks every open request and the one on display, least recently checked first. It stops at a failure and
 * keeps what it got.
 */
export async function refreshRequests(
  runtime: Pick<Runtime, 'api' | 'store'>,
  displayedRequestId?: string,
): Promise<void> {
  const dueRequests = runtime.store
    .getData()
    .requests.filter((request) => isRequestOpen(request) || request.id === displayedRequestId)
    .sort(
      (left, right) =>
        Date.parse(left.lastCheckedAt ?? left.submittedAt) -
        Date.parse(right.lastCheckedAt ?? right.submittedAt),
    );
  const reports: Schemas['StatusReport'][] = [];
  let failure: unknown;

  await pLimit(MAX_CONCURRENT_CHECKS).map(dueRequests, async ({ requestNumber }) => {
    if (failure) return;
    try {
      reports.push(await runtime.api.getRequestStatus(requestNumber));
    } catch (error) {
      // One request that the authority has dropped must not stop the others.
      if (getErrorCode(error) !== 'request_not_found') failure = error;
    }
  });
  await applyStatusReports(runtime, reports);
  if (failure) throw failure;
}

export async function trackRequest(runtime: Runtime, requestNumber: string): Promise<void> {
  const report = await runtime.api.getRequestStatus(requestNumber);
  await runtime.store.update(({ requests }) => ({
    requests: addRequest(runtime, requests, { ...report, lastCheckedAt: new Date().toISOString() }),
  }));
}

export function removeRequest({ store }: Runtime, requestId: string): Promise<void> {
  return store.update(({ requests }) => ({ requests: requests.filter(({ id }) => id !== requestId) }));
}
