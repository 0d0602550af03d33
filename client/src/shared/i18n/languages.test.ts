import { selectLanguage } from './languages';

test.each([
  [['hi', 'en'], 'hi'],
  [['en', 'hi'], 'en'],
  [[null, 'mr', 'hi'], 'hi'],
  [['ta'], 'en'],
])('the preferences %j select %s', (languageCodes, expectedLanguage) => {
  expect(selectLanguage(languageCodes)).toBe(expectedLanguage);
});
