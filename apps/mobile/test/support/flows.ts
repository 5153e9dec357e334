import { CAPTCHA_ANSWER, OTP, RESIDENTS, type Resident } from '../fake-api/records';
import { launchApp } from './app';
import { t } from './translations';
import { enterPin, enterText, getTexts, press } from './user';

// Steps that several tests share, in English.

export async function launchUnlocked(initialUrl: string): Promise<void> {
  await launchApp(initialUrl);
  await enterPin();
}

export function solveCaptcha(): Promise<void> {
  return enterText(t('captcha.label'), CAPTCHA_ANSWER);
}

/** Completes the first step of a guest form whose only field is the identifier. */
export async function requestCode(
  identifier = RESIDENTS.meera.identityNumber,
  fieldKey = 'fields.anyIdentifier',
): Promise<void> {
  await enterText(t(fieldKey), identifier);
  await solveCaptcha();
  await press(t('otp.send'));
}

export async function submitCode(otp = OTP): Promise<void> {
  await enterText(t('otp.label'), otp);
  await press(t('common.confirm'));
}

/** Runs the open registration form up to the PIN, which only a first profile needs. */
export async function registerResident({ identityNumber }: Resident): Promise<void> {
  await requestCode(identityNumber, 'fields.identityNumber');
  await submitCode();
}

export async function choosePin(pin?: string): Promise<void> {
  await enterPin(pin);
  await enterPin(pin);
}

export async function enterWrongPins(attemptCount: number): Promise<void> {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) await enterPin('0000');
}

export async function enterAddress(): Promise<void> {
  await enterText(t('fields.addressLine1'), '#12, 4th Cross');
  await enterText(t('fields.addressLine3'), 'Bengaluru, Karnataka');
  await enterText(t('fields.pinCode'), '560 011');
}

/** Continues from a holder's service form, and confirms with the phone's own TOTP. */
export async function continueWithTotp(): Promise<void> {
  await press(t('common.continue'));
  await press(t('otp.confirmWithTotp'));
}

export function getDisplayedTotp(): string | undefined {
  return getTexts()
    .find((text) => /^\d{3} \d{3}$/.test(text))
    ?.replace(' ', '');
}

export function getMaskedNumberText({ identityNumber }: Resident): string {
  return `•••• •••• ${identityNumber.slice(-4)}`;
}

export function groupDigits(identifier: string): string {
  return identifier.replace(/(\d{4})(?=\d)/g, '$1 ');
}
