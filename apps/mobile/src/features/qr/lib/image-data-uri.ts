import { base64 } from '@scure/base';

export function encodeImageDataUri(mediaType: 'image/jpeg' | 'image/png', image: Uint8Array): string {
  return `data:${mediaType};base64,${base64.encode(image)}`;
}
