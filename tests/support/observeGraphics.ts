import type { Graphics } from '@adapters/output';

import { loadTestGraphics } from './graphics';

/** Real CanvasKit, with a record of the photos that it decodes and the text that it lays out. */
export async function createObservedGraphics() {
  const graphics = await loadTestGraphics();
  const { skia } = graphics;
  const decodedImages = [];
  const texts: string[] = [];

  const observedSkia = {
    ...skia,
    Image: {
      MakeImageFromEncoded(data) {
        decodedImages.push(skia.Image.MakeImageFromEncoded(data));
        return decodedImages.at(-1);
      },
    },
    // As on a phone, a mask filter cannot be disposed.
    MaskFilter: {
      MakeBlur: (...options) =>
        Object.assign(skia.MaskFilter.MakeBlur(...options), { dispose: undefined }),
    },
    ParagraphBuilder: {
      Make(style, fontProvider) {
        const builder = skia.ParagraphBuilder.Make(style, fontProvider);
        const addText = builder.addText.bind(builder);
        builder.addText = text => {
          texts.push(text);
          return addText(text);
        };
        return builder;
      },
    },
  };
  const observedGraphics = { ...graphics, skia: observedSkia } as Graphics;
  return { decodedImages, texts, loadGraphics: async () => observedGraphics };
}
