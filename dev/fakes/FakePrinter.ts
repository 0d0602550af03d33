import type { Printer } from '@/shared/device/adapters/printer';

export class FakePrinter implements Printer {
  printedDocuments: string[] = [];

  async printHtml(html: string): Promise<void> {
    this.printedDocuments.push(html);
  }
}
