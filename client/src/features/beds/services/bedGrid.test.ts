import { buildBedGridRows, formatOccupancy } from './bedGrid';

test('each ward starts a new row under its heading', () => {
  const beds = ['a', 'a', 'a', 'b'].map((wardId) => ({ ward_id: wardId, status: 'free' }));

  const rows = buildBedGridRows(beds, 2);

  expect(rows.map((row) => row.beds?.length ?? row.key)).toEqual(['a', 2, 1, 'b', 1]);
});

test('occupancy leaves out blocked beds and rounds half up', () => {
  const counts = { occupied: 70, free: 40, cleaning: 2, blocked: 8 };

  expect(formatOccupancy(counts)).toBe('70 / 112 · 63%');
});

test('occupancy has no percentage without a usable bed', () => {
  expect(formatOccupancy({ occupied: 0, free: 0, cleaning: 0, blocked: 2 })).toBe('0 / 0 · —');
});
