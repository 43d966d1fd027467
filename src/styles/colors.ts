/** Plain values, shared by the Paper theme, the Skia images and the PDFs. */

const FIXED_COLORS = {
  pin: '#E8622A',
  coin: '#F5C24B',
  coinRim: '#D9991C',
  /** Labels that lie on a photo look the same in both themes. */
  photoLabel: '#FFFFFF',
  onPhotoLabel: '#211D18',
  photoScrim: 'rgba(18, 16, 14, 0.72)',
  onPhotoScrim: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.55)',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#FBF8F2',
  onBackground: '#211D18',
  surface: '#FFFFFF',
  surfaceVariant: '#F1EBE0',
  onSurface: '#211D18',
  onSurfaceVariant: '#62594D',
  outline: '#8A8072',
  outlineVariant: '#E4DCCE',
  primary: '#1F6444',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D7EBDC',
  onPrimaryContainer: '#1F6444',
  secondary: '#A8471B',
  onSecondary: '#FFFFFF',
  secondaryContainer: '#FCE3D5',
  onSecondaryContainer: '#963C13',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FBE0DC',
  onErrorContainer: '#8C1D18',
  inverseSurface: '#2E2D2B',
  inverseOnSurface: '#F3EFE8',
  inversePrimary: '#8FD6AB',
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#161616',
  onBackground: '#F3EFE8',
  surface: '#222221',
  surfaceVariant: '#2E2D2B',
  onSurface: '#F3EFE8',
  onSurfaceVariant: '#B3ACA1',
  outline: '#857F76',
  outlineVariant: '#383633',
  primary: '#8FD6AB',
  onPrimary: '#06301C',
  primaryContainer: '#1D4230',
  onPrimaryContainer: '#8FD6AB',
  secondary: '#FFB08C',
  onSecondary: '#4A2414',
  secondaryContainer: '#4A2414',
  onSecondaryContainer: '#FFB08C',
  error: '#FFB4AB',
  onError: '#690005',
  errorContainer: '#4F1A16',
  onErrorContainer: '#FFDAD6',
  inverseSurface: '#F3EFE8',
  inverseOnSurface: '#211D18',
  inversePrimary: '#1F6444',
};

export type ColorName = keyof typeof LIGHT_COLORS;
