import AsyncStorage from '@react-native-async-storage/async-storage';

import { getServerNow, restoreServerOffset, updateServerOffset } from './serverClock';

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-08T12:00:00Z'));
  await AsyncStorage.clear();
  await restoreServerOffset();
});

test('a phone that is 3 hours fast reports the time of the server', () => {
  updateServerOffset('Fri, 08 Jan 2027 09:00:00 GMT', 100);

  expect(getServerNow()).toEqual(new Date('2027-01-08T09:00:00Z'));
});

test('a difference within the resolution of the header is ignored', () => {
  updateServerOffset('Fri, 08 Jan 2027 11:59:59 GMT', 100);

  expect(getServerNow()).toEqual(new Date('2027-01-08T12:00:00Z'));
});

test('a response that waited an hour for a suspended app does not move the clock', () => {
  updateServerOffset('Fri, 08 Jan 2027 11:00:00 GMT', 3_600_000);

  expect(getServerNow()).toEqual(new Date('2027-01-08T12:00:00Z'));
});

test('a response without a Date header keeps the known offset', () => {
  updateServerOffset('Fri, 08 Jan 2027 09:00:00 GMT', 100);

  updateServerOffset(undefined, 100);

  expect(getServerNow()).toEqual(new Date('2027-01-08T09:00:00Z'));
});

test('the offset returns to zero after the phone is set right', () => {
  updateServerOffset('Fri, 08 Jan 2027 09:00:00 GMT', 100);

  updateServerOffset('Fri, 08 Jan 2027 11:59:59 GMT', 100);

  expect(getServerNow()).toEqual(new Date('2027-01-08T12:00:00Z'));
});
