const VERHOEFF_PRODUCTS = [
  '0123456789',
  '1234067895',
  '2340178956',
  '3401289567',
  '4012395678',
  '5987604321',
  '6598710432',
  '7659821043',
  '8765932104',
  '9876543210',
];
const VERHOEFF_PERMUTATIONS = [
  '0123456789',
  '1576283094',
  '5803796142',
  '8916043527',
  '9453126870',
  '4286573901',
  '2793806415',
  '7046913258',
];

function getTableValue(table: string[], rowIndex: number, columnIndex: number): number {
  return Number(table[rowIndex]?.[columnIndex]);
}

function hasValidChecksum(digits: string): boolean {
  const checksum = [...digits].reverse().reduce((product, digit, index) => {
    const permutedDigit = getTableValue(VERHOEFF_PERMUTATIONS, index % 8, Number(digit));
    return getTableValue(VERHOEFF_PRODUCTS, product, permutedDigit);
  }, 0);
  return checksum === 0;
}

export function isValidIdentityNumber(identityNumber: string): boolean {
  return /^[2-9]\d{11}$/.test(identityNumber) && hasValidChecksum(identityNumber);
}

export function isValidVirtualId(virtualId: string): boolean {
  return /^\d{16}$/.test(virtualId) && hasValidChecksum(virtualId);
}

export function isValidEnrolmentId(enrolmentId: string): boolean {
  return /^\d{28}$/.test(enrolmentId);
}
