import photo1 from '../../sample-photos/margherita-1.jpg';
import photo2 from '../../sample-photos/margherita-2.jpg';
import photo3 from '../../sample-photos/margherita-3.jpg';
import photo4 from '../../sample-photos/margherita-4.jpg';
import type { SampleDish } from '../SampleDish';

export const margherita: SampleDish = {
  name: 'Margherita',
  remakes: [
    {
      photoAsset: photo1,
      daysAgo: 43,
      pantryNote: '500 g bread flour\n300 g water\nSan Marzano, fior di latte',
      methodNote: '4 h room-temperature rise\nTray on the middle rack',
      vsLastNote: '',
      pins: [
        { label: 'Pale', x: 0.19, y: 0.32, note: 'Twelve minutes and still no color' },
        { label: 'Soggy', x: 0.48, y: 0.58, note: 'Drain the cheese next time' },
      ],
    },
    {
      photoAsset: photo2,
      daysAgo: 35,
      pantryNote: '500 g 00 flour\n300 g water\nSan Marzano, fior di latte',
      methodNote: '24 h cold ferment\nStone on the middle rack',
      vsLastNote: 'Drier center, but the rim is still pale.',
      pins: [{ label: 'Pale', x: 0.6, y: 0.76, note: 'The stone needs longer to heat' }],
      ratings: { blistering: 'same', gloss: 'less', color: 'more', height: 'same' },
    },
    {
      photoAsset: photo3,
      daysAgo: 22,
      pantryNote: '500 g 00 flour\n325 g water\nSan Marzano, fior di latte',
      methodNote: '24 h cold ferment\nSteel on the middle rack, broiler on',
      vsLastNote: 'First real spots. The base stays crisp to the tip.',
      pins: [{ label: 'Crisp', x: 0.4, y: 0.77, note: 'Steel heated for a full hour' }],
      ratings: { blistering: 'more', gloss: 'same', color: 'more', height: 'more' },
    },
    {
      photoAsset: photo4,
      daysAgo: 1,
      pantryNote: '500 g 00 flour\n325 g water\nSan Marzano, fior di latte',
      methodNote: '48 h cold ferment\nSteel on the top rack, broiler on',
      vsLastNote: 'Leopard spots at last, center stayed juicy.',
      pins: [
        { label: 'Blistered', x: 0.26, y: 0.28, note: 'Last 40 seconds under the broiler' },
        { label: 'Juicy', x: 0.46, y: 0.5, note: 'Cheese torn and drained for an hour' },
        { label: 'Toasted', x: 0.14, y: 0.64 },
      ],
      ratings: { blistering: 'more', gloss: 'same', color: 'more', height: 'more' },
      isBest: true,
    },
  ],
};
