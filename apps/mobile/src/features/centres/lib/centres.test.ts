import { Platform } from 'react-native';
import { getDirectionsUrl, listCentres } from './centres';

const CENTRE = { id: 'C1', name: 'Post Office (Main) & Kendra', lat: 19.076, lon: 72.8777 };

test('the distance from Delhi to Mumbai follows the great circle', () => {
  const [{ distanceKm }] = listCentres({ lat: 28.6139, lon: 77.209 }, [CENTRE]);

  expect(Math.round(distanceKm)).toBe(1148);
});

test('on Android, directions use a geo URI whose label cannot end early', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(getDirectionsUrl(CENTRE)).toBe(
    'geo:19.076,72.8777?q=19.076,72.8777(Post%20Office%20Main%20%26%20Kendra)',
  );
});
