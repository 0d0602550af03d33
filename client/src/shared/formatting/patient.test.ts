import { formatShortName } from './patient';

test.each(['Ramesh Kulkarni', 'Ramesh Vinayak Kulkarni', 'Mr. Ramesh Kulkarni', 'R. Kulkarni'])(
  '%s is shortened to an initial and a surname',
  (name) => {
    expect(formatShortName(name)).toBe('R. Kulkarni');
  },
);

test.each(['Lakshmi', 'Lakshmi K.R.', 'Baby of Sunita', 'Unknown male', 'रमेश कुलकर्णी'])(
  '%s is not shortened',
  (name) => {
    expect(formatShortName(name)).toBe(name);
  },
);

test('a surname keeps its apostrophe', () => {
  expect(formatShortName("Thomas D'Souza")).toBe("T. D'Souza");
});
