import type { FileServiceType, OrderServiceType } from '../../../shared/api/api-client';
import type { Schemas } from '../../../shared/api/api-types';
import type { ServiceId } from '../../../shared/lib/service-icons';
import type { Profile, ServiceRequest } from '../../../shared/storage/records';
import { saveShareFile } from '../../files/lib/share-files';
import type { Code } from '../../one-time-code/lib/code-action';
import { findProfileByIdentifier } from '../../profiles/lib/profiles';
import { hashIdentifier } from '../../requests/lib/request-ownership';
import { addRequest } from '../../requests/lib/requests';
import { getAddressLines, type FormDefinition, type Submission } from './form-definition';

export type ServiceOutcome =
  | { kind: 'order'; requestNumber: string }
  | { kind: 'file'; fileId: string; shareCode: string }
  | { kind: 'verification'; verification: Schemas['Verification'] }
  | { kind: 'retrieval'; destinationMasked: string }
  | { kind: 'virtualId'; virtualId: string }
  | { kind: 'numberLock'; numberLock: Schemas['NumberLock'] };

function getCredentials({ values }: Submission, code: Code): Schemas['Credentials'] {
  return { residentIdentifier: values.residentIdentifier, ...code };
}

/** A number typed as "someone else" can still belong to a profile on this phone. */
function findMatchingProfile({ runtime, values }: Submission): Profile | undefined {
  return findProfileByIdentifier(runtime.store.getData().profiles, values.residentIdentifier);
}

function getRequestOwner(
  submission: Submission,
): Pick<ServiceRequest, 'profileId' | 'identifierSuffix' | 'identifierHash'> {
  return {
    profileId: findMatchingProfile(submission)?.id,
    identifierSuffix: submission.values.residentIdentifier.slice(-4),
    identifierHash: hashIdentifier(submission.values.residentIdentifier),
  };
}

async function updateMatchingProfile(submission: Submission, patch: Partial<Profile>): Promise<void> {
  const profile = findMatchingProfile(submission);
  if (profile) await submission.runtime.store.updateProfile(profile.id, patch);
}

async function submitOrder(
  type: OrderServiceType,
  submission: Submission,
  code: Code,
): Promise<ServiceOutcome> {
  const { runtime, holder, values } = submission;
  const address =
    type === 'addressUpdate' ? { addressLines: getAddressLines(values), pinCode: values.pinCode } : {};
  const receipt = await runtime.api.submitOrder(
    type,
    { ...getCredentials(submission, code), ...address },
    holder,
  );
  await runtime.store.update(({ requests }) => ({
    requests: addRequest(runtime, requests, { type, ...receipt, ...getRequestOwner(submission) }),
  }));
  return { kind: 'order', requestNumber: receipt.requestNumber };
}

async function downloadFile(
  type: FileServiceType,
  submission: Submission,
  code: Code,
): Promise<ServiceOutcome> {
  const { runtime, holder, values } = submission;
  const { shareCode } = values;
  const isMasked = type === 'document' ? values.isMasked : undefined;
  const { content, requestNumber } = await runtime.api.downloadFile(
    type,
    { ...getCredentials(submission, code), shareCode, isMasked },
    holder,
  );
  const owner = getRequestOwner(submission);
  const shareFile = await saveShareFile(
    runtime,
    { kind: type, profileId: owner.profileId, content, shareCode },
    ({ requests }, { id }) => ({
      requests: addRequest(runtime, requests, {
        type,
        requestNumber,
        status: 'completed',
        shareFileId: id,
        ...owner,
      }),
    }),
  );
  return { kind: 'file', fileId: shareFile.id, shareCode };
}

async function verifyResident(
  { runtime, holder, values }: Submission,
  captcha: Schemas['CaptchaSolution'] | undefined,
): Promise<ServiceOutcome> {
  const request = {
    residentIdentifier: values.residentIdentifier,
    contact: values.contact || undefined,
    captcha,
  };
  return { kind: 'verification', verification: await runtime.api.verifyResident(request, holder) };
}

async function retrieveIdentifier({ runtime, values }: Submission, code: Code): Promise<ServiceOutcome> {
  const { name, contact, identifierType } = values;
  return {
    kind: 'retrieval',
    ...(await runtime.api.retrieveIdentifier({ name, contact, identifierType, ...code })),
  };
}

async function getVirtualId(submission: Submission, code: Code): Promise<ServiceOutcome> {
  const result = await submission.runtime.api.getVirtualId({
    ...getCredentials(submission, code),
    regenerate: submission.values.regenerate,
  });
  await updateMatchingProfile(submission, result);
  return { kind: 'virtualId', ...result };
}

async function lockNumber(submission: Submission, code: Code): Promise<ServiceOutcome> {
  const result = await submission.runtime.api.lockNumber({
    ...getCredentials(submission, code),
    virtualId: submission.values.residentIdentifier,
  });
  await updateMatchingProfile(submission, result);
  return { kind: 'numberLock', ...result };
}

async function unlockNumber(submission: Submission, code: Code): Promise<ServiceOutcome> {
  const result = await submission.runtime.api.unlockNumber(getCredentials(submission, code));
  await updateMatchingProfile(submission, result);
  return { kind: 'numberLock', ...result };
}

export const SERVICE_DEFINITIONS: Record<ServiceId, FormDefinition<ServiceOutcome>> = {
  document: {
    purpose: 'document',
    identifierKind: 'anyIdentifier',
    fieldNames: ['shareCode', 'isMasked'],
    acceptsGuestTotp: ({ isMasked }) => isMasked,
    submit: (submission, code) => downloadFile('document', submission, code),
  },
  ekyc: {
    purpose: 'ekyc',
    identifierKind: 'identityNumberOrVirtualId',
    fieldNames: ['shareCode'],
    acceptsGuestTotp: () => true,
    submit: (submission, code) => downloadFile('ekyc', submission, code),
  },
  reprint: {
    purpose: 'reprint',
    identifierKind: 'anyIdentifier',
    fieldNames: [],
    acceptsGuestTotp: () => true,
    submit: (submission, code) => submitOrder('reprint', submission, code),
  },
  addressLetter: {
    purpose: 'addressLetter',
    identifierKind: 'identityNumberOrVirtualId',
    fieldNames: [],
    acceptsGuestTotp: () => true,
    submit: (submission, code) => submitOrder('addressLetter', submission, code),
  },
  addressUpdate: {
    purpose: 'addressUpdate',
    identifierKind: 'identityNumberOrVirtualId',
    fieldNames: ['addressLine1', 'addressLine2', 'addressLine3', 'pinCode'],
    hasReview: true,
    submit: (submission, code) => submitOrder('addressUpdate', submission, code),
  },
  verifyNumber: { identifierKind: 'identityNumberOrVirtualId', fieldNames: [], submit: verifyResident },
  verifyContact: {
    identifierKind: 'identityNumberOrVirtualId',
    fieldNames: ['contact'],
    submit: verifyResident,
  },
  retrieve: {
    purpose: 'retrieve',
    fieldNames: ['identifierType', 'name', 'contact'],
    submit: retrieveIdentifier,
  },
  virtualId: {
    purpose: 'virtualId',
    identifierKind: 'identityNumberOrVirtualId',
    fieldNames: ['regenerate'],
    submit: getVirtualId,
  },
  lockNumber: { purpose: 'lockNumber', identifierKind: 'virtualId', fieldNames: [], submit: lockNumber },
  unlockNumber: {
    purpose: 'unlockNumber',
    identifierKind: 'identityNumberOrVirtualId',
    fieldNames: [],
    submit: unlockNumber,
  },
};

export function isServiceId(value: string): value is ServiceId {
  return Object.hasOwn(SERVICE_DEFINITIONS, value);
}
