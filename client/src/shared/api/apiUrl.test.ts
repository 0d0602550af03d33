import { validateApiUrl } from './apiUrl';

test('development accepts cleartext HTTP', () => {
  expect(validateApiUrl('http://127.0.0.1:8000', 'development')).toBe('http://127.0.0.1:8000');
});

test('a release build rejects cleartext HTTP', () => {
  expect(() => validateApiUrl('http://127.0.0.1:8000', 'production')).toThrow('https://');
});

test('a release build accepts HTTPS', () => {
  expect(validateApiUrl('https://wardbook.example', 'production')).toBe('https://wardbook.example');
});
