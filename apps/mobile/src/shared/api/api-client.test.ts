import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  readStoredData,
  RESIDENTS,
  SECOND_MS,
  seedProfile,
  seedSettings,
  server,
  shiftPhoneClock,
  skipTime,
  startRuntime,
} from '../../../test/support/logic';

const HISTORY_REQUEST = { residentIdentifier: RESIDENTS.meera.identityNumber };

const getClockOffsetMs = ({ store }) => store.getData().settings.clockOffsetMs;

describe('a failure', () => {
  test.each([
    ["a proxy's error page", { status: 502, content: '<html>Bad Gateway</html>' }],
    ["a captive portal's page", { status: 200, content: '<html>Sign in</html>' }],
    ['an empty error body', { status: 500, content: '' }],
  ])('with %s has code unknown', async (_kind, reply) => {
    const { api } = await startRuntime();
    server.replaceNextResponse('GET /captcha', reply);

    await expect(api.createCaptcha()).rejects.toMatchObject({ code: 'unknown' });
  });

  test('to name the request number of a download has code unknown', async () => {
    const { api } = await startRuntime();
    server.replaceNextResponse('POST /service', { status: 200, content: '%PDF-1.7' });

    await expect(api.downloadFile('document', {})).rejects.toMatchObject({ code: 'unknown' });
  });

  test('of a download keeps its code and Retry-After', async () => {
    const { api } = await startRuntime();
    server.refuseNext('POST /service', 'otp_blocked', 90 * SECOND_MS);

    await expect(api.downloadFile('ekyc', {})).rejects.toMatchObject({
      code: 'otp_blocked',
      retryAfterSeconds: 90,
    });
  });

  test('to connect is not retried', async () => {
    const { api } = await startRuntime();
    server.failNext('GET /captcha');

    await expect(api.createCaptcha()).rejects.toMatchObject({ code: 'unreachable' });

    expect(server.calls).toHaveLength(1);
  });
});

describe("a holder's token", () => {
  test('is reused until it expires, and is then renewed', async () => {
    const profile = await seedProfile();
    const { api } = await startRuntime();
    await api.listAuthentications(HISTORY_REQUEST, profile);
    await api.listAuthentications(HISTORY_REQUEST, profile);
    expect(server.getCalls('POST /session')).toHaveLength(1);

    skipTime(15 * MINUTE_MS);

    await expect(api.listAuthentications(HISTORY_REQUEST, profile)).resolves.toEqual([]);
    expect(server.getCalls('POST /session')).toHaveLength(2);
  });

  test('that the server reports as revoked marks only its own profile', async () => {
    const profile = await seedProfile(RESIDENTS.meera);
    await seedProfile(RESIDENTS.arjun);
    const { api } = await startRuntime();
    await api.createSession(profile);
    server.registerResident(RESIDENTS.meera);

    await expect(api.listAuthentications(HISTORY_REQUEST, profile)).rejects.toMatchObject({
      code: 'registration_revoked',
    });

    expect((await readStoredData()).profiles.map(({ isRevoked }) => isRevoked)).toEqual([true, undefined]);
  });
});

describe('the clock offset', () => {
  test.each([
    [2 * MINUTE_MS, -2 * MINUTE_MS],
    [-DAY_MS, DAY_MS],
    [3 * SECOND_MS, 0],
  ])('of a phone that is %d ms fast is %d ms', async (shiftMs, expectedOffsetMs) => {
    const runtime = await startRuntime();
    shiftPhoneClock(shiftMs);

    await runtime.api.createCaptcha();

    expect(getClockOffsetMs(runtime)).toBe(expectedOffsetMs);
  });

  test("returns to 0 once the phone's clock is corrected", async () => {
    await seedSettings({ clockOffsetMs: HOUR_MS });
    const runtime = await startRuntime();

    await runtime.api.createCaptcha();

    expect(getClockOffsetMs(runtime)).toBe(0);
  });

  test('is not changed by a response that waited while the app was suspended', async () => {
    const runtime = await startRuntime();
    server.delayResponses('GET /captcha', SECOND_MS);
    const request = runtime.api.createCaptcha();
    await jest.advanceTimersByTimeAsync(0);

    skipTime(3 * MINUTE_MS);
    await Promise.all([request, jest.runAllTimersAsync()]);

    expect(getClockOffsetMs(runtime)).toBe(0);
  });
});
