import { noop } from 'es-toolkit';

import type { FileSharing } from '../../src/lib/device/fileSharing';

/** A shared file is downloaded, and a shared link is copied. */
export const previewFileSharing: FileSharing = {
  shareCsv: async (fileName, text) =>
    downloadFile(fileName, URL.createObjectURL(new Blob([text], { type: 'text/csv' }))),
  sharePng: async (fileName, base64) => downloadFile(fileName, `data:image/png;base64,${base64}`),
  async shareLink(url) {
    await navigator.clipboard.writeText(url);
    window.alert('A phone opens its share sheet here. The preview has copied the link instead.');
  },
  deleteSharedFiles: noop,
};

function downloadFile(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}
