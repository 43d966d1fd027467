import sharp from 'sharp';

import { DARK_COLORS, LIGHT_COLORS } from '../src/styles/colors';

const OUTPUT_DIRECTORY = 'src/assets/icons';
const IMAGE_SIZE = 1024;

// The mark, centered on the origin: the earlier plate behind, and the remake with its pin in front.
const PLATE_OFFSET = 128;
const PLATE_RADIUS = 250;
const WELL_RADIUS = 168;
const GAP_WIDTH = 22;

const { primary, background, outlineVariant, pin } = LIGHT_COLORS;

function drawCircle(x: number, radius: number, attributes: string): string {
  return `<circle cx="${x}" r="${radius}" ${attributes}/>`;
}

function drawPlate(x: number, color: string, wellColor: string): string {
  return (
    drawCircle(x, PLATE_RADIUS, `fill="${color}"`) +
    drawCircle(x, WELL_RADIUS, `fill="none" stroke="${wellColor}" stroke-width="16"`)
  );
}

function drawMark(
  colors: Record<'back' | 'backWell' | 'front' | 'frontWell' | 'gap' | 'pin', string>
): string {
  return (
    drawPlate(-PLATE_OFFSET, colors.back, colors.backWell) +
    drawCircle(PLATE_OFFSET, PLATE_RADIUS + GAP_WIDTH, `fill="${colors.gap}"`) +
    drawPlate(PLATE_OFFSET, colors.front, colors.frontWell) +
    `<circle cx="${PLATE_OFFSET + 56}" cy="-56" r="54" fill="${colors.pin}"/>`
  );
}

const colorMark = drawMark({
  back: DARK_COLORS.primary,
  backWell: primary,
  front: background,
  frontWell: outlineVariant,
  gap: primary,
  pin,
});
const maskMark = drawMark({
  back: 'white',
  backWell: 'black',
  front: 'white',
  frontWell: 'black',
  gap: 'black',
  pin: 'black',
});

const FULL_SQUARE = 'x="-512" y="-512" width="1024" height="1024"';
// Android's launchers may crop everything outside the central 61 % circle.
const scaleToSafeZone = (mark: string): string => `<g transform="scale(0.68)">${mark}</g>`;

function createImage(content: string): ReturnType<typeof sharp> {
  const size = `width="${IMAGE_SIZE}" height="${IMAGE_SIZE}"`;
  return sharp(Buffer.from(`<svg ${size} viewBox="-512 -512 1024 1024">${content}</svg>`));
}

const images = {
  // The App Store rejects an icon with an alpha channel.
  icon: createImage(`<rect ${FULL_SQUARE} fill="${primary}"/>${colorMark}`).removeAlpha(),
  'adaptive-icon': createImage(scaleToSafeZone(colorMark)),
  'monochrome-icon': createImage(
    `<mask id="mark">${scaleToSafeZone(maskMark)}</mask><rect ${FULL_SQUARE} mask="url(#mark)"/>`
  ),
  splash: createImage(drawCircle(0, 500, `fill="${primary}"`) + colorMark),
};

for (const [name, image] of Object.entries(images)) {
  void image.toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}
