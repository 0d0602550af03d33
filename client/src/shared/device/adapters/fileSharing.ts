import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';

import { buildPrintOptions, type PrintableDocument } from './printer';

export type AppendText = (text: string) => void;

/** Each method opens the share sheet, and deletes its file when the user is back in the app. */
export interface FileSharing {
  /** `writeContent` appends the text in parts, so a long export is never held in memory. */
  shareCsv(fileName: string, writeContent: (append: AppendText) => Promise<void>): Promise<void>;
  sharePdf(fileName: string, document: PrintableDocument): Promise<void>;
}

const CSV_OPTIONS = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
const PDF_OPTIONS = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };

export const fileSharing: FileSharing = {
  shareCsv: (fileName, writeContent) =>
    shareTemporaryFile(fileName, CSV_OPTIONS, (file) => {
      file.create();
      return writeContent((text) => file.write(text, { append: true }));
    }),

  sharePdf: (fileName, document) =>
    shareTemporaryFile(fileName, PDF_OPTIONS, async (file) => {
      const { uri } = await printToFileAsync(buildPrintOptions(document));
      await new File(uri).move(file);
    }),
};

async function shareTemporaryFile(
  fileName: string,
  sharingOptions: SharingOptions,
  writeFile: (file: File) => Promise<void>,
): Promise<void> {
  const directory = new Directory(Paths.cache, 'shared-files');
  // The directory remains only if the app was killed during a share.
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  try {
    const file = new File(directory, fileName);
    await writeFile(file);
    await shareAsync(file.uri, sharingOptions);
  } finally {
    directory.delete();
  }
}
