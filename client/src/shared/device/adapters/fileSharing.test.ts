import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { fileSharing } from './fileSharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let sharedFile;

function listFiles(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFiles(entry) : entry.uri));
}

beforeEach(() => {
  shareAsync.mockImplementation(async (uri) => {
    sharedFile = { name: new File(uri).name, text: await new File(uri).text() };
  });
});

test('a CSV is shared with all its parts and leaves no file', async () => {
  await fileSharing.shareCsv('revenue.csv', async (append) => {
    append('header\r\n');
    append('row\r\n');
  });

  expect(sharedFile).toEqual({ name: 'revenue.csv', text: 'header\r\nrow\r\n' });
  expect(listFiles()).toEqual([]);
});

test('a failed export leaves no file', async () => {
  const result = fileSharing.shareCsv('revenue.csv', async (append) => {
    append('header\r\n');
    throw new Error('Request failed.');
  });

  await expect(result).rejects.toThrow('Request failed.');
  expect(listFiles()).toEqual([]);
});

test('a PDF is shared under its file name and leaves no file', async () => {
  const renderedFile = new File(Paths.cache, 'random-name.pdf');
  renderedFile.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: renderedFile.uri });

  await fileSharing.sharePdf('statement.pdf', { html: '', page: {} });

  expect(sharedFile).toEqual({ name: 'statement.pdf', text: '%PDF' });
  expect(listFiles()).toEqual([]);
});
