import { createTimeRange } from './caseTimes';
import { listFreeStartTimes } from './freeTimes';

function parseIst(text: string) {
  return new Date(`${text}:00+05:30`);
}

const options = {
  date: '2027-03-02',
  durationMinutes: 60,
  bookedRanges: [],
  now: parseIst('2027-03-02T21:10'),
};

test('today starts at the next half hour', () => {
  expect(listFreeStartTimes(options)[0]).toEqual(parseIst('2027-03-02T21:30'));
});

test('a later day starts at 8 am', () => {
  const [firstTime] = listFreeStartTimes({ ...options, date: '2027-03-03' });

  expect(firstTime).toEqual(parseIst('2027-03-03T08:00'));
});

test('a past day has no free time', () => {
  expect(listFreeStartTimes({ ...options, date: '2027-03-01' })).toEqual([]);
});

test('a slot may touch a booking but not overlap it', () => {
  const bookedRanges = [createTimeRange(parseIst('2027-03-02T22:30'), 60)];

  expect(listFreeStartTimes({ ...options, bookedRanges })).toEqual([
    parseIst('2027-03-02T21:30'),
    parseIst('2027-03-02T23:30'),
  ]);
});

test('a slot does not run into a booking after midnight', () => {
  const bookedRanges = [createTimeRange(parseIst('2027-03-03T00:00'), 60)];

  expect(listFreeStartTimes({ ...options, bookedRanges }).pop()).toEqual(
    parseIst('2027-03-02T23:00'),
  );
});
