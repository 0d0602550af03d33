import { printAsync, type FilePrintOptions } from 'expo-print';

export interface PrintableDocument {
  html: string;
  /** In points, 72 to the inch. */
  page: { width: number; height: number; margin: number };
}

export interface Printer {
  /** Opens the system's print dialog. Closing it without printing is not an error. */
  printDocument(document: PrintableDocument): Promise<void>;
}

// iOS rejects with this code when the user closes the dialog.
const DIALOG_CLOSED_CODE = 'ERR_PRINT_INCOMPLETE';

export const printer: Printer = {
  printDocument: (document) =>
    printAsync(buildPrintOptions(document)).catch((error) => {
      if (error.code !== DIALOG_CLOSED_CODE) {
        throw error;
      }
    }),
};

/** iOS takes its margins from these options, and Android from the document's `@page` rule. */
export function buildPrintOptions({ html, page }: PrintableDocument): FilePrintOptions {
  const { width, height, margin } = page;
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  return { html, width, height, margins };
}
