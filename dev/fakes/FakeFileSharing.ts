import type { AppendText, FileSharing } from '@/shared/device/adapters/fileSharing';
import type { PrintableDocument } from '@/shared/device/adapters/printer';

export class FakeFileSharing implements FileSharing {
  /** The content of a PDF is the HTML from which it would be rendered. */
  sharedFiles: { fileName: string; content: string }[] = [];

  async shareCsv(
    fileName: string,
    writeContent: (append: AppendText) => Promise<void>,
  ): Promise<void> {
    const parts: string[] = [];
    await writeContent((text) => parts.push(text));
    this.sharedFiles.push({ fileName, content: parts.join('') });
  }

  async sharePdf(fileName: string, document: PrintableDocument): Promise<void> {
    this.sharedFiles.push({ fileName, content: document.html });
  }
}
