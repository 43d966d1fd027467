import { printToFileAsync } from 'expo-print';

import type { Printer } from '../output';
import { loadFontFile } from './fontFiles';

export const printer: Printer = {
  async printToPdf(html, { width, height, margin }) {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android's WebView would otherwise scale the text by the system's font size.
      textZoom: 100,
    });
    return uri;
  },
  readFontBase64: async fontName => (await loadFontFile(fontName)).base64(),
};
