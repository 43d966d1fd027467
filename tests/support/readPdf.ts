import { execFileSync } from 'node:child_process';

/** Returns the text of each page. Needs `pdftotext` from Poppler. */
export function readPdfPageTexts(pdf: Uint8Array) {
  const text = execFileSync('pdftotext', ['-', '-'], { input: pdf, encoding: 'utf8' });
  // Every page ends with a form feed.
  return text.split('\f').slice(0, -1);
}
