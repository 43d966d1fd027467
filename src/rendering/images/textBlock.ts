import type { SkParagraph, SkParagraphBuilder } from '@shopify/react-native-skia';
import { FontWeight, TextDirection } from '@shopify/react-native-skia/lib/module/skia/types';

import type { FontName, Graphics } from '@adapters/output';
import type { Point, Size } from '@domain/geometry';
import { LIGHT_COLORS, type ColorName } from '@styles/colors';

import type { Drawing } from './Drawing';

export interface TextStyle {
  font: FontName;
  fontSize: number;
  color: ColorName;
}

/** Text that has been laid out. `width` is that of its longest line. */
export interface TextBlock extends Size {
  isRightToLeft: boolean;
  draw(topLeft: Point): void;
  drawCentered(center: Point): void;
}

const FONTS = {
  heading: { family: 'Lora', weight: FontWeight.SemiBold },
  body: { family: 'Figtree', weight: FontWeight.Normal },
  bodyBold: { family: 'Figtree', weight: FontWeight.SemiBold },
} as const;

const LINE_HEIGHT_RATIO = 1.2;
const FONT_SIZE_STEP_RATIO = 0.94;
const UNBOUNDED_WIDTH = 10_000;
/** Matches text whose first letter is of a right-to-left script, such as Arabic or Hebrew. */
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;

/** Builders are reused, because the native one has no `dispose` and CanvasKit's is never collected. */
const builders = new WeakMap<Graphics, Record<TextDirection, SkParagraphBuilder>>();

function getBuilder(graphics: Graphics, direction: TextDirection): SkParagraphBuilder {
  const createBuilder = (textDirection: TextDirection) =>
    graphics.skia.ParagraphBuilder.Make(
      { textDirection, disableHinting: true },
      graphics.fontProvider
    );
  const buildersByDirection = builders.get(graphics) ?? {
    [TextDirection.LTR]: createBuilder(TextDirection.LTR),
    [TextDirection.RTL]: createBuilder(TextDirection.RTL),
  };
  builders.set(graphics, buildersByDirection);
  return buildersByDirection[direction];
}

function buildParagraph(
  graphics: Graphics,
  text: string,
  { font, fontSize, color }: TextStyle,
  direction: TextDirection
): SkParagraph {
  const builder = getBuilder(graphics, direction);
  builder.reset();
  return builder
    .pushStyle({
      fontFamilies: [FONTS[font].family, ...graphics.fallbackFontFamilies],
      fontStyle: { weight: FONTS[font].weight },
      fontSize,
      color: graphics.skia.Color(LIGHT_COLORS[color]),
      heightMultiplier: LINE_HEIGHT_RATIO,
      halfLeading: true,
    })
    .addText(text.replace(/\s+/g, ' '))
    .pop()
    .build();
}

/** Lays out `text`, wrapping it at `maxWidth`. */
export function layoutText(
  drawing: Drawing,
  text: string,
  style: TextStyle,
  maxWidth = UNBOUNDED_WIDTH
): TextBlock {
  const isRightToLeft = RIGHT_TO_LEFT_PATTERN.test(text);
  const direction = isRightToLeft ? TextDirection.RTL : TextDirection.LTR;
  const paragraph = drawing.track(buildParagraph(drawing.graphics, text, style, direction));
  paragraph.layout(maxWidth);
  const width = paragraph.getLongestLine();
  const height = paragraph.getHeight();
  // Right-to-left lines start at the right edge of `maxWidth`.
  const indent = isRightToLeft ? maxWidth - width : 0;
  const draw = ({ x, y }: Point) => paragraph.paint(drawing.canvas, x - indent, y);
  return {
    width,
    height,
    isRightToLeft,
    draw,
    drawCentered: ({ x, y }) => draw({ x: x - width / 2, y: y - height / 2 }),
  };
}

/** Lays out `text` at the largest size, up to `style.fontSize`, at which all of it fits `bounds`. */
export function fitText(drawing: Drawing, text: string, style: TextStyle, bounds: Size): TextBlock {
  const block = layoutText(drawing, text, style, bounds.width);
  return block.height <= bounds.height
    ? block
    : fitText(drawing, text, { ...style, fontSize: style.fontSize * FONT_SIZE_STEP_RATIO }, bounds);
}
