import { parseReleaseSettings } from '@adapters/device/releaseSettings';

const VALID_VARIABLES = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com/',
  EXPO_PUBLIC_OPERATOR_NAME: 'Example Ltd',
  EXPO_PUBLIC_CONTACT_EMAIL: 'support@example.com',
};

it('removes the trailing slash of the API address', () => {
  expect(parseReleaseSettings(VALID_VARIABLES).EXPO_PUBLIC_API_URL).toBe('https://api.example.com');
});

it('refuses an API address without TLS', () => {
  const variables = { ...VALID_VARIABLES, EXPO_PUBLIC_API_URL: 'http://api.example.com' };

  expect(() => parseReleaseSettings(variables)).toThrow('EXPO_PUBLIC_API_URL must be an https://');
});

it.each(Object.keys(VALID_VARIABLES))('names %s when it is missing', name => {
  expect(() => parseReleaseSettings({ ...VALID_VARIABLES, [name]: undefined })).toThrow(name);
});
