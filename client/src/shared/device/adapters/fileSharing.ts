import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileSharing {
  shareCsv(fileName: string, content: string): Promise<void>;
}

export const fileSharing: FileSharing = {
  async shareCsv(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv' }).finally(() => file.delete());
  },
};
