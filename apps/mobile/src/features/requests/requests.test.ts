import {
  advanceTime,
  continueWithTotp,
  enterAddress,
  enterText,
  getControl,
  getField,
  getTexts,
  HOUR_MS,
  launchApp,
  launchUnlocked,
  MINUTE_MS,
  phone,
  press,
  pullToRefresh,
  queryControl,
  readStoredData,
  RESIDENTS,
  runAndFlush,
  SECOND_MS,
  seedProfile,
  seedRequests,
  server,
  setAppState,
  setOnline,
  skipTime,
  t,
} from '../../../test/support';

const { meera } = RESIDENTS;

const readStatuses = async () => (await readStoredData()).requests.map(({ status }) => status);

function changeStatus(...args) {
  return runAndFlush(() => server.authority.setStatus(...args));
}

async function trackRequest(requestNumber) {
  await enterText(t('fields.requestNumber'), requestNumber);
  await press(t('requests.trackSubmit'));
}

describe('the request list', () => {
  test('starts empty', async () => {
    await launchApp('/requests');

    expect(getTexts()).toContain('No requests yet');
  });

  test('shows the newest request first', async () => {
    const titles = [];
    for (const type of ['reprint', 'addressLetter', 'addressUpdate']) {
      await seedRequests([type]);
      titles.unshift(t(`services.titles.${type}`));
      skipTime(MINUTE_MS);
    }

    await launchApp('/requests');

    expect(getTexts().filter((text) => titles.includes(text))).toEqual(titles);
  });

  test('adds a request whose number is entered by hand', async () => {
    const { requestNumber } = server.authority.submitRequest(meera, 'addressLetter');
    await launchApp('/requests');
    await press(t('requests.track'));

    await trackRequest(requestNumber.toLowerCase());

    expect(getControl(t('services.titles.addressLetter'), 'heading')).toBeOnTheScreen();
  });

  test('adds nothing for an unknown number', async () => {
    await launchApp('/track');

    await trackRequest('AAAA-BBBB-CCCC-DDDD');

    expect(getTexts()).toContain(t('errors.request_not_found'));
    expect(await readStatuses()).toEqual([]);
  });

  test('removes a request after a confirmation', async () => {
    await seedRequests(['reprint']);
    await launchApp('/requests');

    await press(t('requests.remove'));
    await press(t('profiles.delete'));

    expect(getTexts()).toContain(t('requests.emptyTitle'));
  });

  test("offers no removal of a holder's request without the PIN", async () => {
    const profile = await seedProfile();
    await seedRequests(['reprint'], { profileId: profile.id });

    await launchApp('/requests');

    expect(queryControl(t('requests.remove'))).toBeNull();
  });

  test('checks the expanded request on a refresh, even when it is complete', async () => {
    await seedRequests(['reprint'], { status: 'completed' });
    await launchApp('/requests');
    const refreshTimeMs = Date.now();

    await pullToRefresh();

    const [{ lastCheckedAt }] = (await readStoredData()).requests;
    expect(Date.parse(lastCheckedAt)).toBeGreaterThanOrEqual(refreshTimeMs);
  });

  test('offers a retry when a refresh times out', async () => {
    await seedRequests(['reprint']);
    await launchApp('/requests');
    server.dropNextRequest('GET /status');

    await pullToRefresh();
    await advanceTime(20 * SECOND_MS);
    await press(t('common.retry'));

    expect(server.getCalls('GET /status')).toHaveLength(2);
    expect(getTexts()).not.toContain(t('errors.timeout'));
  });

  test('shows the last known statuses offline', async () => {
    await seedRequests(['reprint']);
    phone.isOnline = false;

    await launchApp('/requests');

    expect(getTexts()).toEqual(
      expect.arrayContaining([t('requests.offline'), t('requests.statuses.submitted')]),
    );
  });

  test('renders only the visible rows of 1,000 requests, and subscribes within the limit', async () => {
    await seedRequests(Array(1000).fill('reprint'));

    await launchApp('/requests');

    expect(getTexts().filter((text) => text === t('services.titles.reprint')).length).toBeLessThan(30);
    expect([...server.events.sockets].map(({ requestNumbers }) => requestNumbers.length)).toEqual([50]);
  });
});

describe('live updates', () => {
  let requestNumber;

  beforeEach(async () => {
    [{ requestNumber }] = await seedRequests(['addressUpdate']);
    await launchApp('/requests');
  });

  test('show a rejection with its date, reason and next step', async () => {
    skipTime(HOUR_MS);

    await changeStatus(requestNumber, 'rejected', 'addressIncomplete');
    expect(getTexts()).toEqual(
      expect.arrayContaining(['Today, 11:00 am', t('requests.reasons.addressIncomplete')]),
    );

    await press(t('requests.submitAgain'));
    expect(getField(t('fields.addressLine1'))).toBeOnTheScreen();
  });

  test('reconnect after a dropped connection and receive what they missed', async () => {
    server.events.closeSockets();
    await changeStatus(requestNumber, 'inProcess');
    expect(await readStatuses()).toEqual(['submitted']);

    await advanceTime(SECOND_MS);

    expect(await readStatuses()).toEqual(['inProcess']);
  });

  test.each([
    ['in the background', (isActive) => setAppState(isActive ? 'active' : 'background')],
    ['offline', (isActive) => setOnline(isActive)],
  ])('hold no connection %s, and resume afterwards', async (_condition, setActive) => {
    await setActive(false);
    await changeStatus(requestNumber, 'inProcess');
    expect(server.events.sockets.size).toBe(0);

    await setActive(true);

    expect(await readStatuses()).toEqual(['inProcess']);
  });

  test('end when no request is open', async () => {
    await changeStatus(requestNumber, 'completed');
    await advanceTime(MINUTE_MS);

    expect(server.events.sockets.size).toBe(0);
    expect(server.events.handshakeUrls).toEqual(['wss://api.example.org/events']);
  });
});

test('a completed address update offers a profile refresh once, which shows the new address', async () => {
  await seedProfile(meera);
  await launchUnlocked('/my-service/addressUpdate');
  await enterAddress();
  await press(t('services.review'));
  await continueWithTotp();
  await press(t('services.viewStatus'));
  skipTime(HOUR_MS);
  await changeStatus(server.authority.listReports()[0].requestNumber, 'completed');

  await press(t('profiles.refresh'));
  expect(getTexts()).toEqual(
    expect.arrayContaining(['#12, 4th Cross, Bengaluru, Karnataka, 560011', 'Today, 11:00 am']),
  );

  await press(t('common.back'));
  expect(queryControl(t('profiles.refresh'))).toBeNull();
});
