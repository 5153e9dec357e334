import type { TranslationKey } from '../../src/shared/i18n/i18n';
import { CAPTCHA_ANSWER } from './dev-server';
import type { Phone } from './phone';
import { MEERA } from './residents';
import { PIN } from './seed';

export const NEW_ADDRESS = { street: '21 Lake Road', town: 'Mysuru, Karnataka', pinCode: '570001' };

export async function solveCaptcha(phone: Phone, answer = CAPTCHA_ANSWER) {
  await phone.expectText('captcha.image');
  await phone.fill('captcha.label', answer);
}

/** The label of this field depends on the identifiers that the form accepts. */
export async function fillIdentifier(phone: Phone, identifier = MEERA.identityNumber) {
  await phone
    .getControl('textbox', 'fields.identityNumber')
    .or(phone.getControl('textbox', 'fields.identityNumberOrVirtualId'))
    .or(phone.getControl('textbox', 'fields.anyIdentifier'))
    .or(phone.getControl('textbox', 'fields.virtualId'))
    .fill(identifier);
}

export async function fillAddress(phone: Phone, pinCode = NEW_ADDRESS.pinCode) {
  await phone.fill('fields.addressLine1', NEW_ADDRESS.street);
  await phone.fill('fields.addressLine3', NEW_ADDRESS.town);
  await phone.fill('fields.pinCode', pinCode);
}

/** Fills the identifier and the captcha of a guest's form, then presses its main button. */
export async function submitForm(phone: Phone, identifier?: string, buttonKey: TranslationKey = 'otp.send') {
  await fillIdentifier(phone, identifier);
  await solveCaptcha(phone);
  await phone.press(buttonKey);
}

export async function readOtp(phone: Phone, contact = MEERA.mobile) {
  await phone.expectText('otp.title');
  return phone.server.getLatestOtp(contact);
}

async function submitOtp(phone: Phone, otp: string) {
  await phone.fill('otp.label', otp);
  await phone.press('common.confirm');
}

/** Reads the random code from the simulator's inbox, and confirms with it. */
export async function confirmWithOtp(phone: Phone, contact?: string) {
  await submitOtp(phone, await readOtp(phone, contact));
}

export async function confirmWithWrongOtp(phone: Phone) {
  await submitOtp(phone, (await readOtp(phone)) === '111111' ? '222222' : '111111');
}

/** Completes a guest's form that needs no other field, by an SMS code to Meera's mobile. */
export async function completeForm(phone: Phone, identifier?: string) {
  await submitForm(phone, identifier);
  await confirmWithOtp(phone);
}

export async function completeAddressUpdate(phone: Phone, pinCode?: string) {
  await fillAddress(phone, pinCode);
  await submitForm(phone, MEERA.identityNumber, 'services.review');
  await phone.press('otp.send');
  await confirmWithOtp(phone);
}

export async function submitContactVerification(phone: Phone, contact: string) {
  await phone.fill('fields.contact', contact);
  await submitForm(phone, MEERA.identityNumber, 'services.verify');
}

export async function completeRetrieval(phone: Phone, contact: string) {
  await phone.fill('fields.name', MEERA.name);
  await phone.fill('fields.contact', contact);
  await solveCaptcha(phone);
  await phone.press('otp.send');
  await confirmWithOtp(phone, contact);
}

export async function submitRequestNumber(phone: Phone, requestNumber: string) {
  await phone.fill('fields.requestNumber', requestNumber);
  await phone.press('requests.trackSubmit');
}

/** Returns the 16 digits of the virtual ID on screen. */
export async function readVirtualId(phone: Phone) {
  return (await phone.getVisibleText(/^(\d{4} ){3}\d{4}$/).innerText()).replaceAll(' ', '');
}

export async function createPin(phone: Phone, repeatedPin = PIN) {
  await phone.expectText('pin.create');
  await phone.enterPin();
  await phone.expectText('pin.repeat');
  await phone.enterPin(repeatedPin);
}

export async function registerFirstProfile(phone: Phone) {
  await completeForm(phone);
  await createPin(phone);
  await phone.expectText('profiles.open', { name: MEERA.name });
}

export async function confirmWithTotp(phone: Phone) {
  await phone.press('otp.confirmWithTotp');
}
