import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { RequestCard } from '../../src/features/requests/components/request-card';
import { ErrorNotice } from '../../src/shared/components/notice';
import { LANGUAGE_CODES } from '../../src/shared/i18n/languages';
import { SERVER_MESSAGE } from '../fake-api/server-error';
import { buildRequestRecord } from '../stored-records';
import {
  createTranslator,
  getTexts,
  renderInApp,
  seedSettings,
  server,
  START_TIME,
  startRuntime,
} from '../support';

const { schemas } = parse(
  readFileSync(path.join(__dirname, '../../../server/api/openapi.yaml'), 'utf8'),
).components;
const UNKNOWN_CODE = 'code_from_a_newer_server';

function buildCards(patches) {
  return patches.map((patch, index) => {
    const history = [{ status: patch.status, changedAt: START_TIME.toISOString() }];
    const request = { ...buildRequestRecord(server, 'reprint'), history, ...patch };
    return <RequestCard key={index} request={request} onRemove={jest.fn()} />;
  });
}

function findRawTexts() {
  return getTexts().filter((text) => /[a-z]\.[a-z]|[a-z]_[a-z]|{{/i.test(text) || text === SERVER_MESSAGE);
}

describe.each(LANGUAGE_CODES)('scenario 13: in language %s,', (language) => {
  const translate = createTranslator(language);
  beforeEach(() => seedSettings({ language }));

  test('every error code has its own text, and an unknown code has the generic one', async () => {
    const { api } = await startRuntime();
    const errors = [];
    for (const code of [...schemas.ErrorCode.enum, UNKNOWN_CODE]) {
      server.refuseNext('GET /captcha', code);
      errors.push(await api.createCaptcha().catch((error) => error));
    }

    await renderInApp(errors.map((error) => <ErrorNotice key={error.code} error={error} />));

    expect(getTexts()).toEqual(
      [...schemas.ErrorCode.enum, 'unknown'].map((code) => translate(`errors.${code}`)),
    );
  });

  test('every status and rejection reason has a text, and an unknown one shows no raw key', async () => {
    const statuses = schemas.RequestStatus.enum;
    const reasons = schemas.RejectionReason.enum;

    await renderInApp(
      buildCards([
        ...[...statuses, UNKNOWN_CODE].map((status) => ({ status })),
        ...[...reasons, UNKNOWN_CODE].map((rejectionReason) => ({ status: 'rejected', rejectionReason })),
        { status: 'submitted', type: UNKNOWN_CODE },
      ]),
    );

    expect(getTexts()).toEqual(
      expect.arrayContaining([
        ...statuses.map((status) => translate(`requests.statuses.${status}`)),
        ...reasons.map((reason) => translate(`requests.reasons.${reason}`)),
      ]),
    );
    expect(findRawTexts()).toEqual([]);
  });
});
