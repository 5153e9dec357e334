import { SERVER_MESSAGE } from '../../../test/fake-api/server-error';
import {
  advanceTime,
  enterText,
  getControl,
  getTexts,
  launchApp,
  OTP,
  press,
  RESIDENTS,
  SECOND_MS,
  server,
  setOnline,
  solveCaptcha,
  t,
} from '../../../test/support';

const { meera } = RESIDENTS;
const ANY_IDENTIFIER = { 'fields.anyIdentifier': meera.identityNumber };
const NUMBER_OR_VIRTUAL_ID = { 'fields.identityNumberOrVirtualId': meera.identityNumber };
const ORDER = { outcomeKey: 'services.submittedTitle' };
const DOWNLOAD = { outcomeKey: 'files.readyTitle' };
const VERIFICATION = { route: 'POST /verify', buttonKeys: ['services.verify'], hasCode: false };

const SERVICES = [
  { id: 'document', fields: ANY_IDENTIFIER, ...DOWNLOAD },
  { id: 'ekyc', fields: NUMBER_OR_VIRTUAL_ID, ...DOWNLOAD },
  { id: 'reprint', fields: ANY_IDENTIFIER, ...ORDER },
  { id: 'addressLetter', fields: NUMBER_OR_VIRTUAL_ID, ...ORDER },
  {
    id: 'addressUpdate',
    fields: {
      ...NUMBER_OR_VIRTUAL_ID,
      'fields.addressLine1': '7 Lake View',
      'fields.addressLine3': 'Pune, Maharashtra',
      'fields.pinCode': '411001',
    },
    buttonKeys: ['services.review', 'otp.send'],
    ...ORDER,
  },
  {
    id: 'verifyNumber',
    fields: NUMBER_OR_VIRTUAL_ID,
    outcomeKey: 'services.verification.active',
    ...VERIFICATION,
  },
  {
    id: 'verifyContact',
    fields: { ...NUMBER_OR_VIRTUAL_ID, 'fields.contact': '+91 98765-43210' },
    outcomeKey: 'services.verification.contactMatches',
    ...VERIFICATION,
  },
  {
    id: 'retrieve',
    fields: { 'fields.name': meera.name, 'fields.contact': meera.email },
    route: 'POST /retrieve',
    outcomeKey: 'services.retrievedTitle',
  },
  {
    id: 'virtualId',
    fields: NUMBER_OR_VIRTUAL_ID,
    route: 'POST /virtual-id',
    outcomeKey: 'fields.virtualId',
  },
  {
    id: 'lockNumber',
    fields: { 'fields.virtualId': meera.virtualId },
    route: 'POST /lock',
    outcomeKey: 'locks.numberLocked',
  },
  {
    id: 'unlockNumber',
    fields: NUMBER_OR_VIRTUAL_ID,
    numberLock: 'locked',
    route: 'POST /unlock',
    outcomeKey: 'locks.numberUnlocked',
  },
];

describe.each(SERVICES)('the guest form of $id', (service) => {
  const { id, fields, outcomeKey, numberLock = 'unlocked', hasCode = true } = service;
  const { route = `POST /service/${id}`, buttonKeys = ['otp.send'] } = service;
  const finalButton = t(hasCode ? 'common.confirm' : 'services.verify');

  /** Stops before the press that sends the request to `route`. */
  async function completeForm() {
    server.authority.getResident(meera.identityNumber).numberLock = numberLock;
    await launchApp(`/service/${id}`);
    for (const [fieldKey, text] of Object.entries(fields)) await enterText(t(fieldKey), text);
    await solveCaptcha();
    if (!hasCode) return;
    for (const buttonKey of buttonKeys) await press(t(buttonKey));
    await enterText(t('otp.label'), OTP);
  }

  test('shows a refusal in translation, never in the words of the server', async () => {
    await completeForm();
    server.refuseNext(route, 'number_deactivated');

    await press(finalButton);

    expect(getControl(t('errors.number_deactivated'), 'alert')).toBeOnTheScreen();
    expect(getTexts()).not.toContain(SERVER_MESSAGE);
  });

  test('offers a retry after 20 s without a response, and the retry reaches the outcome', async () => {
    await completeForm();
    server.dropNextRequest(route);
    await press(finalButton);
    await advanceTime(19 * SECOND_MS);
    expect(getControl(finalButton)).toBeBusy();

    await advanceTime(SECOND_MS);
    expect(getTexts()).toContain(t('errors.timeout'));
    await press(t('common.retry'));

    expect(getTexts()).toContain(t(outcomeKey));
  });

  test('shows the offline banner and queues nothing', async () => {
    await completeForm();
    await setOnline(false);

    await press(finalButton);
    expect(getControl(t('errors.offline'), 'alert')).toBeOnTheScreen();
    await setOnline(true);

    expect(server.getCalls(route)).toEqual([]);
    expect(getTexts()).not.toContain(t('errors.offline'));
  });
});
