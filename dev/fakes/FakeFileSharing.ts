import type { FileSharing } from '@/shared/device/adapters/fileSharing';

export class FakeFileSharing implements FileSharing {
  sharedFiles: { fileName: string; content: string }[] = [];

  async shareCsv(fileName: string, content: string): Promise<void> {
    this.sharedFiles.push({ fileName, content });
  }
}
