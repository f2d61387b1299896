import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Opens the system's share sheet. */
export interface FileSharing {
  shareCsv(fileName: string, text: string): Promise<void>;
  sharePng(fileName: string, base64: string): Promise<void>;
  shareLink(url: string): Promise<void>;
  /** Deletes the files written for sharing, which can hold responses. */
  deleteSharedFiles(): void;
}

const outputDirectory = new Directory(Paths.cache, 'exports');

/** Returns the file's URI. The file outlives the share sheet, since Android apps read it later. */
export function writeExportFile(
  fileName: string,
  content: string,
  encoding: 'utf8' | 'base64',
): string {
  const file = new File(outputDirectory, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content, { encoding });
  return file.uri;
}

export const fileSharing: FileSharing = {
  async shareCsv(fileName, text) {
    await shareAsync(writeExportFile(fileName, text, 'utf8'), {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },
  async sharePng(fileName, base64) {
    await shareAsync(writeExportFile(fileName, base64, 'base64'), {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  },
  async shareLink(url) {
    await Share.share({ message: url });
  },
  deleteSharedFiles() {
    if (outputDirectory.exists) {
      outputDirectory.delete();
    }
  },
};
