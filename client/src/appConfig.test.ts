import { expo as appConfig } from '../app.json';
import hindiTexts from '../locales/hi.json';

test('every iOS permission text has a Hindi translation', () => {
  const permissionKeys = Object.keys(appConfig.ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.keys(hindiTexts.ios)).toEqual(permissionKeys);
});
