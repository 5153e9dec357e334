export function groupCharacters(text: string, groupSize = 4, separator = ' '): string {
  return text.match(new RegExp(`.{1,${groupSize}}`, 'g'))?.join(separator) ?? '';
}

/** `XXXXXXXX4821` becomes `•••• •••• 4821`. Any other identifier is returned unchanged. */
export function formatMaskedNumber(maskedNumber: string): string {
  return /^X{8}\d{4}$/.test(maskedNumber) ? `•••• •••• ${maskedNumber.slice(-4)}` : maskedNumber;
}

/** `XXXXXX3210` becomes `•••••• 3210`, and `mXXXX@example.org` becomes `m••••@example.org`. */
export function formatMaskedContact(maskedContact: string): string {
  return maskedContact.replace(/^X{6}(?=\d)/, '•••••• ').replace(/X{4}@/, '••••@');
}

export function formatRequestNumber(requestNumber: string): string {
  return groupCharacters(requestNumber, 4, '-');
}

/** Formats `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
