import { ignoreSsoReturnLink } from './ignoreSsoReturnLink';

test.each(['wardbook://sign-in?code=abc', 'sign-in?error=sso_refused'])('ignores %s', (path) => {
  expect(ignoreSsoReturnLink({ path, initial: false })).toBeNull();
});

test('passes another link to the router', () => {
  expect(ignoreSsoReturnLink({ path: 'wardbook://beds', initial: false })).toBe('wardbook://beds');
});
