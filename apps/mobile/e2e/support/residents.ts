/** A record of the simulator's `GET /residents`. */
export interface Resident {
  identityNumber: string;
  enrolmentId: string;
  name: string;
  mobile: string;
  email: string;
}

export const MEERA = {
  identityNumber: '999901184821',
  name: 'Meera Krishnan',
  mobile: '9876543210',
  email: 'meera@example.org',
  street: '4th Cross',
};

/** The identity numbers of other fictional residents; docs/authority.md describes them. */
export const NUMBERS = {
  sameMobile: '999901837305',
  sameMobileWithoutEmail: '999902521968',
  fourthWithSameMobile: '999903265540',
  otherMobile: '999903982217',
  longName: '999906739483',
  birthYearOnly: '999907431426',
  child: '999908155879',
  deactivated: '999900514357',
  /** Passes the checksum, and belongs to nobody. */
  unassigned: '234123412346',
};

export const FAMILY_NUMBERS = [MEERA.identityNumber, NUMBERS.sameMobile, NUMBERS.sameMobileWithoutEmail];
