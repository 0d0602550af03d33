import { formatCsvHeader, formatCsvRows, formatCsvTime } from './csv';

const columns = [{ header: 'Value', getValue: (value) => value }];

test('the header starts with a byte order mark', () => {
  expect(formatCsvHeader(columns)).toBe('\uFEFFValue\r\n');
});

test.each(['=1+1', '+91 98765', '-2+3', '@SUM(A1)', '\t=1', '=1+1\nsecond line'])(
  'the text %j is escaped as a formula',
  (text) => {
    expect(formatCsvRows(columns, [text])).toBe(`"'${text}"\r\n`);
  },
);

test('a negative number stays a number', () => {
  expect(formatCsvRows(columns, [-500.5])).toBe('-500.5\r\n');
});

test('commas and quotes stay inside their cell', () => {
  expect(formatCsvRows(columns, ['Rao, "Baby"'])).toBe('"Rao, ""Baby"""\r\n');
});

test('an empty page adds no line', () => {
  expect(formatCsvRows(columns, [])).toBe('');
});

test('a timestamp keeps its Indian date and time', () => {
  expect(formatCsvTime('2027-03-03T00:10:59.5+05:30')).toBe('2027-03-03 00:10');
});
