import type { Schemas } from '../../src/shared/api/api-types';
import { isValidIdentityNumber, isValidVirtualId } from '../../src/shared/lib/identity-number';
import { TEST_JPEG_BASE64 } from '../qr-fixtures';

export const OTP = '135790';
export const CAPTCHA_ANSWER = '246810';

export type Resident = Schemas['Profile'] & {
  identityNumber: string;
  virtualId: string;
  enrolmentId: string;
  mobile: string;
  email: string;
  isDeactivated?: boolean;
};

export function appendCheckDigit(digits: string): string {
  const identifier = [...'0123456789']
    .map((checkDigit) => digits + checkDigit)
    .find((candidate) => isValidIdentityNumber(candidate) || isValidVirtualId(candidate));
  if (!identifier) throw new Error(`digits=${digits} is not the prefix of an identifier`);
  return identifier;
}

function buildResident(serial: string, fields: Partial<Resident> & Pick<Resident, 'name'>): Resident {
  const identityNumber = appendCheckDigit(`99995612${serial}`);
  const mobile = fields.mobile ?? '9876543210';
  return {
    identityNumber,
    virtualId: appendCheckDigit(`912345678901${serial}`),
    enrolmentId: `12341234500${serial}20190315104530`,
    maskedNumber: `XXXXXXXX${identityNumber.slice(-4)}`,
    mobile,
    mobileMasked: `XXXXXX${mobile.slice(-4)}`,
    email: `resident${serial}@example.org`,
    dob: '1988-03-21',
    gender: 'F',
    address: '14 Temple Road, Fort Kochi, Ernakulam, Kerala, 682001',
    photo: TEST_JPEG_BASE64,
    numberLock: 'unlocked',
    bioLock: 'disabled',
    ...fields,
  };
}

/** They share one mobile, except `otherMobile` and `sameMobileSuffix`. */
export const RESIDENTS = {
  meera: buildResident('481', { name: 'Meera Nair' }),
  arjun: buildResident('592', { name: 'Arjun Nair', gender: 'M', dob: '1980-01-01' }),
  child: buildResident('603', { name: 'Diya Nair', dob: '2018-07-09' }),
  oneWordName: buildResident('714', { name: 'Lakshmi', dob: '1952' }),
  initials: buildResident('825', { name: 'K. S. Venkatesh', gender: 'M' }),
  longName: buildResident('936', {
    name: 'Sri Venkata Satya Naga Lakshmi Narasimha Subrahmanya Anjaneya Vara Prasada Rao Chintalapud',
    gender: 'M',
  }),
  otherMobile: buildResident('147', { name: 'Imran Khan', gender: 'M', mobile: '9123456780' }),
  sameMobileSuffix: buildResident('258', { name: 'Priya Sen', mobile: '9000003210' }),
  deactivated: buildResident('369', { name: 'Gopal Das', gender: 'M', isDeactivated: true }),
};

export const CENTRES: Schemas['CentreList'] = [
  { id: 'C103', name: 'Mysuru Post Office', lat: 12.3, lon: 76.65, pin: '570001', services: ['enrol'] },
  { id: 'C102', name: 'Jayanagar Seva Kendra', lat: 12.93, lon: 77.58, pin: '560011', services: ['update'] },
  {
    id: 'C101',
    name: 'Central Enrolment Centre',
    lat: 12.97,
    lon: 77.59,
    pin: '560001',
    services: ['enrol', 'update'],
  },
];
