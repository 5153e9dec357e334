import { seedRequests, server, startRuntime } from '../../../../test/support/logic';
import { applyStatusReports, refreshRequests, trackRequest } from './requests';

const getStatuses = ({ store }) => store.getData().requests.map(({ status }) => status);

async function startWithCompletedRequests(requestCount) {
  const requests = await seedRequests(Array(requestCount).fill('reprint'));
  for (const { requestNumber } of requests) server.authority.setStatus(requestNumber, 'completed');
  return startRuntime();
}

test('1,000 open requests refresh with at most four calls at a time', async () => {
  const runtime = await startWithCompletedRequests(1000);
  server.delayResponses('GET /status', 100);

  await Promise.all([refreshRequests(runtime), jest.runAllTimersAsync()]);

  expect(getStatuses(runtime)).toEqual(Array(1000).fill('completed'));
  expect(server.maxConcurrentCallCount).toBe(4);
});

test('a refresh skips the requests that are closed', async () => {
  await seedRequests(['document', 'reprint']);

  await refreshRequests(await startRuntime());

  expect(server.getCalls('GET /status')).toHaveLength(1);
});

test('a refresh stops at a refusal and keeps the statuses that it received', async () => {
  const runtime = await startWithCompletedRequests(50);
  const { requestNumber } = runtime.store.getData().requests[10];
  server.refuseNext(`GET /status/${requestNumber}`, 'rate_limited');

  await expect(refreshRequests(runtime)).rejects.toMatchObject({ code: 'rate_limited' });

  expect(getStatuses(runtime).slice(0, 10)).toEqual(Array(10).fill('completed'));
  expect(server.getCalls('GET /status').length).toBeLessThan(20);
});

test('a request that the server no longer has does not stop the others', async () => {
  const runtime = await startWithCompletedRequests(2);
  server.refuseNext('GET /status', 'request_not_found');

  await refreshRequests(runtime);

  expect(getStatuses(runtime)).toEqual(['submitted', 'completed']);
});

test('an older report does not replace a newer status', async () => {
  const runtime = await startWithCompletedRequests(1);
  const [olderReport] = runtime.store.getData().requests;
  await refreshRequests(runtime);

  await applyStatusReports(runtime, [olderReport]);

  expect(getStatuses(runtime)).toEqual(['completed']);
});

test('entering the number of a stored request keeps one record, with its owner', async () => {
  const [{ id, requestNumber }] = await seedRequests(['reprint'], { profileId: 'profile-1' });
  const runtime = await startRuntime();

  await trackRequest(runtime, requestNumber);

  expect(runtime.store.getData().requests).toMatchObject([{ id, profileId: 'profile-1' }]);
});
