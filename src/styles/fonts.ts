import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold';

import iconFont from '@assets/fonts/icons.ttf';

export const FONT_ASSETS = {
  heading: Lora_600SemiBold,
  body: Figtree_400Regular,
  bodyBold: Figtree_600SemiBold,
  icons: iconFont,
};

/** Each weight is its own family, because Android does not select a loaded font by weight. */
export const FONT_FAMILIES = {
  heading: 'Lora_600SemiBold',
  body: 'Figtree_400Regular',
  bodyBold: 'Figtree_600SemiBold',
  icons: 'TwinplateIcons',
} as const;
