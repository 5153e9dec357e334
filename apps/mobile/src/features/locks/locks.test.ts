import {
  advanceTime,
  continueWithTotp,
  getControl,
  getTexts,
  groupDigits,
  HOUR_MS,
  launchApp,
  launchUnlocked,
  MINUTE_MS,
  phone,
  press,
  queryControl,
  readStoredData,
  requestCode,
  RESIDENTS,
  restartApp,
  SECOND_MS,
  seedProfile,
  server,
  shiftPhoneClock,
  skipTime,
  submitCode,
  t,
} from '../../../test/support';

const { meera } = RESIDENTS;

const getServerRecord = () => server.authority.getResident(meera.identityNumber);
const getSwitch = (labelKey) => getControl(t(labelKey), 'switch');

async function toggleWithTotp(labelKey) {
  await press(t(labelKey), 'switch');
  await press(t('otp.confirmWithTotp'));
}

describe('the number lock', () => {
  test('shows the virtual ID for copying before it locks, and then marks the card', async () => {
    await seedProfile();
    await launchUnlocked('/locks');

    await press(t('locks.numberLock'), 'switch');
    await press(t('common.copy'));
    expect(phone.clipboardText).toBe(meera.virtualId);
    expect(getServerRecord().numberLock).toBe('unlocked');
    await press(t('otp.confirmWithTotp'));

    expect(getServerRecord().numberLock).toBe('locked');
    await restartApp();
    expect(getTexts()).toContain(t('profiles.numberLocked'));
  });

  test('can be unlocked by an SMS code', async () => {
    await seedProfile(meera, { numberLock: 'locked' });
    await launchUnlocked('/locks');

    await press(t('locks.numberLock'), 'switch');
    await press(t('otp.useSms'));
    await submitCode();

    expect(getSwitch('locks.numberLock')).not.toBeChecked();
    expect(getServerRecord().numberLock).toBe('unlocked');
  });

  test("refuses a holder's service, offers the unlock, and lets the service continue", async () => {
    await seedProfile(meera, { numberLock: 'locked' });
    await launchUnlocked('/my-service/reprint');
    await continueWithTotp();
    expect(getTexts()).toContain(t('errors.number_locked'));

    await press(t('services.titles.unlockNumber'));
    await press(t('otp.confirmWithTotp'));
    await press(t('common.back'));
    await advanceTime(30 * SECOND_MS);
    await continueWithTotp();

    expect(getTexts()).toContain(t('services.submittedTitle'));
  });

  test("refuses a guest's service by number, and accepts the virtual ID", async () => {
    getServerRecord().numberLock = 'locked';
    await launchApp('/service/reprint');
    await requestCode(meera.identityNumber);
    expect(getControl(t('services.titles.unlockNumber'))).toBeOnTheScreen();

    await requestCode(meera.virtualId);
    await submitCode();

    expect(getTexts()).toContain(t('services.submittedTitle'));
  });

  test('takes the state of the server when it was changed elsewhere', async () => {
    await seedProfile(meera, { numberLock: 'locked' });
    getServerRecord().numberLock = 'unlocked';
    await launchUnlocked('/locks');

    await toggleWithTotp('locks.numberLock');
    expect(getTexts()).toContain(t('errors.invalid_lock_transition'));
    await press(t('common.close'));

    expect(getSwitch('locks.numberLock')).not.toBeChecked();
  });

  test('does not change offline', async () => {
    await seedProfile();
    phone.isOnline = false;
    await launchUnlocked('/locks');

    await press(t('locks.numberLock'), 'switch');

    expect(getSwitch('locks.numberLock')).not.toBeChecked();
    expect(getTexts()).toContain(t('errors.offline'));
  });
});

describe('the biometric lock', () => {
  async function unlockTemporarily() {
    await seedProfile(meera, { bioLock: 'locked' });
    await launchUnlocked('/locks');
    await press(t('locks.temporaryUnlock'));
    await press(t('otp.confirmWithTotp'));
  }

  test('offers the temporary unlock and the disable action only once it is enabled', async () => {
    await seedProfile();
    await launchUnlocked('/locks');
    expect(queryControl(t('locks.temporaryUnlock')) ?? queryControl(t('locks.disable'))).toBeNull();

    await toggleWithTotp('locks.biometricLock');

    expect(getControl(t('locks.temporaryUnlock'))).toBeOnTheScreen();
    expect(getControl(t('locks.disable'))).toBeOnTheScreen();
  });

  test('counts down a temporary unlock across a restart, offline and on a slow clock', async () => {
    shiftPhoneClock(-HOUR_MS);
    await unlockTemporarily();
    skipTime(4 * MINUTE_MS);

    phone.isOnline = false;
    await launchUnlocked('/locks');

    expect(getControl('6:00', 'timer')).toBeOnTheScreen();
  });

  test('has the end of a temporary unlock confirmed by the next refresh', async () => {
    await unlockTemporarily();
    await advanceTime(11 * MINUTE_MS);

    await press(t('profiles.refresh'));

    const [profile] = (await readStoredData()).profiles;
    expect([profile.bioLock, profile.bioTempUntil]).toEqual(['locked', undefined]);
  });

  test('can be disabled during a temporary unlock, and then stays disabled', async () => {
    await unlockTemporarily();
    await advanceTime(MINUTE_MS);

    await press(t('locks.disable'));
    await press(t('otp.confirmWithTotp'));
    await advanceTime(11 * MINUTE_MS);

    expect(getControl(t('locks.states.disabled'), 'heading')).toBeOnTheScreen();
  });
});

describe('the virtual ID', () => {
  async function regenerateVirtualId() {
    await press(t('fields.regenerate'));
    await press(t('common.confirm'));
  }

  beforeEach(async () => {
    await seedProfile();
    await launchUnlocked('/virtual-id');
  });

  test('stays readable offline', async () => {
    phone.isOnline = false;

    await launchUnlocked('/virtual-id');

    expect(getTexts()).toEqual(
      expect.arrayContaining([groupDigits(meera.virtualId), t('locks.virtualIdOffline')]),
    );
  });

  test('is replaced after a confirmation', async () => {
    await regenerateVirtualId();
    await press(t('common.copy'));

    expect(phone.clipboardText).toBe(getServerRecord().virtualId);
    expect(phone.clipboardText).not.toBe(meera.virtualId);
  });

  test('shows the new value when the response to a regeneration is lost', async () => {
    server.loseNextResponse('POST /virtual-id');

    await regenerateVirtualId();
    await advanceTime(20 * SECOND_MS);

    expect(getServerRecord().virtualId).not.toBe(meera.virtualId);
    expect(getTexts()).toContain(groupDigits(getServerRecord().virtualId));
  });
});

describe('the authentication history', () => {
  beforeEach(() => seedProfile());

  test('says when, by whom, by which method and with what result', async () => {
    server.authority.authentications = [
      {
        id: '1',
        occurredAt: '2026-05-20T22:15:00Z',
        agency: 'Coastal Bank',
        method: 'iris',
        result: 'blocked',
      },
    ];

    await launchUnlocked('/history');

    expect(getTexts()).toEqual(
      expect.arrayContaining(['Coastal Bank', 'Iris\n20 May 2026, 3:15 pm', 'Blocked']),
    );
  });

  test('offers a retry after a failure', async () => {
    server.failNext('POST /authentication-history');
    await launchUnlocked('/history');

    await press(t('common.retry'));

    expect(getTexts()).toContain(t('history.emptyTitle'));
  });
});
