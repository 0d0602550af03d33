import type { PrintableDocument, Printer } from '@/shared/device/adapters/printer';

export class FakePrinter implements Printer {
  printedDocuments: PrintableDocument[] = [];

  async printDocument(document: PrintableDocument): Promise<void> {
    this.printedDocuments.push(document);
  }
}
