import type { Skia, SkTypefaceFontProvider } from '@shopify/react-native-skia';

export interface Graphics {
  skia: typeof Skia;
  /** Holds the families `Lora` (600) and `Figtree` (400 and 600). */
  fontProvider: SkTypefaceFontProvider;
  /** Families to list after ours. Empty on a phone, where Skia falls back to system fonts. */
  fallbackFontFamilies: string[];
}

export type FontName = 'heading' | 'body' | 'bodyBold';

/** In points. */
export interface PageLayout {
  width: number;
  height: number;
  /** For iOS, which ignores CSS page margins. The HTML must declare the same `@page` margin. */
  margin: number;
}

export interface Printer {
  /** Returns the URI of a temporary PDF. */
  printToPdf(html: string, layout: PageLayout): Promise<string>;
  /** Returns one of the app's TrueType fonts, for inlining in the HTML. */
  readFontBase64(fontName: FontName): Promise<string>;
}

export interface SharedFile {
  /** A `FileStore` path. Recipients see its last segment as the file's name. */
  path: string;
  mimeType: 'application/pdf' | 'image/jpeg';
  title: string;
}

export interface ShareSheet {
  shareFile(file: SharedFile): Promise<void>;
}
