import type { Schemas } from '../../../shared/api/api-types';
import { AppError } from '../../../shared/lib/app-error';
import { generateId } from '../../../shared/lib/random';
import type { Runtime } from '../../../shared/runtime/runtime';
import { upsertRecord, type Profile } from '../../../shared/storage/records';
import type { Code } from '../../one-time-code/lib/code-action';
import { MAX_PROFILE_COUNT } from '../../profiles/lib/profiles';
import { assignRequestsToProfile } from '../../requests/lib/request-ownership';
import type { FormDefinition, Submission } from '../../services/lib/form-definition';

/** Registering a number that is already on the phone replaces its profile, so that one does not count. */
function getOtherProfiles({ runtime, values }: Submission): Profile[] {
  return runtime.store
    .getData()
    .profiles.filter(({ identityNumber }) => identityNumber !== values.residentIdentifier);
}

function checkProfileLimit(submission: Submission): void {
  const profileCount = getOtherProfiles(submission).length;
  if (profileCount >= MAX_PROFILE_COUNT)
    throw new AppError('profile_limit', `profileCount=${profileCount} is at the limit`);
}

function buildProfile(
  submission: Submission,
  { profile: fields, ...credentials }: Schemas['Registration'],
): Profile {
  const { runtime, values } = submission;
  const { profiles } = runtime.store.getData();
  const replacedProfile = profiles.find(({ identityNumber }) => identityNumber === values.residentIdentifier);
  const unusedColorIndex = [0, 1, 2].find((index) =>
    profiles.every(({ colorIndex }) => colorIndex !== index),
  );
  const currentTime = new Date().toISOString();
  return {
    ...fields,
    ...credentials,
    identityNumber: values.residentIdentifier,
    id: replacedProfile?.id ?? generateId(runtime.device),
    colorIndex: replacedProfile?.colorIndex ?? unusedColorIndex ?? 0,
    createdAt: replacedProfile?.createdAt ?? currentTime,
    lastSyncedAt: currentTime,
  };
}

function saveProfile({ store }: Runtime, profile: Profile): Promise<void> {
  return store.update((data) => ({
    ...assignRequestsToProfile(data, profile),
    profiles: upsertRecord(data.profiles, profile),
    settings: { ...data.settings, activeProfileId: profile.id },
  }));
}

/** Saves the PIN and the first profile together: a failure leaves neither. */
export async function saveFirstProfile(runtime: Runtime, profile: Profile, pin: string): Promise<void> {
  await runtime.pinStore.setPin(pin);
  try {
    await saveProfile(runtime, profile);
  } catch (error) {
    await runtime.pinStore.clearPin();
    throw error;
  }
}

export interface RegistrationOutcome {
  profile: Profile;
  /** True for the first profile, which stays in memory until its PIN is chosen. */
  needsPin: boolean;
}

async function registerProfile(submission: Submission, code: Code): Promise<RegistrationOutcome> {
  const { runtime, values } = submission;
  const expectedMobileHmac = getOtherProfiles(submission)[0]?.mobileHmac;
  const registration = await runtime.api.registerProfile({
    residentIdentifier: values.residentIdentifier,
    ...code,
    expectedMobileHmac,
  });
  const profile = buildProfile(submission, registration);
  const needsPin = runtime.store.getData().profiles.length === 0;
  if (!needsPin) await saveProfile(runtime, profile);
  return { profile, needsPin };
}

export const REGISTRATION_DEFINITION: FormDefinition<RegistrationOutcome> = {
  purpose: 'register',
  identifierKind: 'identityNumber',
  fieldNames: [],
  checkPrecondition: checkProfileLimit,
  submit: registerProfile,
};
