import { parseReleaseConfig } from './release-config';

const KEYS = [{ kty: 'OKP', kid: 'key-1' }];
const KEY_SET_JSON = JSON.stringify({ keys: KEYS });

test('an HTTPS address and a JWK Set are accepted', () => {
  expect(parseReleaseConfig('https://api.example.org', KEY_SET_JSON)).toEqual({
    apiUrl: 'https://api.example.org',
    initialTrustedKeys: KEYS,
  });
});

test.each(['http://api.example.org', 'api.example.org', undefined])('the address %s is refused', (apiUrl) => {
  expect(() => parseReleaseConfig(apiUrl, KEY_SET_JSON)).toThrow('EXPO_PUBLIC_API_URL');
});

test.each(['{}', JSON.stringify(KEYS), undefined])('the key set %s is refused', (keySetJson) => {
  expect(() => parseReleaseConfig('https://api.example.org', keySetJson)).toThrow('EXPO_PUBLIC_TRUSTED_KEYS');
});
