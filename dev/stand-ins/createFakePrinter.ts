import type { FontName, Printer } from '@adapters/output';

import { readBlobBase64, readBlobFromUri } from './blobs';

export function createFakePrinter(
  printServiceUrl: string,
  getFontUri: (fontName: FontName) => string
): Printer {
  return {
    async printToPdf(html, pageSize) {
      const body = JSON.stringify({ html, pageSize });
      const response = await fetch(printServiceUrl, { method: 'POST', body });
      if (!response.ok) {
        throw new Error(`the print service returned ${response.status}: ${await response.text()}`);
      }
      return URL.createObjectURL(await response.blob());
    },
    readFontBase64: async fontName => readBlobBase64(await readBlobFromUri(getFontUri(fontName))),
  };
}
