import { getEnvironment } from '../../src/config/environment';

it('returns from sign-in through an app link on an HTTPS server', () => {
  expect(getEnvironment('https://api.example.com').signInRedirectUri).toBe(
    'https://api.example.com/app/sign-in',
  );
});

it('returns from sign-in through the custom scheme on an HTTP server', () => {
  expect(getEnvironment('http://localhost:8787').signInRedirectUri).toBe('formfold://sign-in');
});

it('ignores surrounding spaces and a trailing slash', () => {
  expect(getEnvironment(' https://api.example.com/ ').apiUrl).toBe('https://api.example.com');
});

it('names the setting when it is missing', () => {
  expect(() => getEnvironment(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});
