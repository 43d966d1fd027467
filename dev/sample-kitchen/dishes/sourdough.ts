import photo1 from '../../sample-photos/sourdough-1.jpg';
import photo2 from '../../sample-photos/sourdough-2.jpg';
import photo3 from '../../sample-photos/sourdough-3.jpg';
import photo4 from '../../sample-photos/sourdough-4.jpg';
import type { SampleDish } from '../SampleDish';

export const sourdough: SampleDish = {
  name: 'Country sourdough',
  remakes: [
    {
      photoAsset: photo1,
      daysAgo: 44,
      pantryNote: '450 g bread flour, 50 g whole wheat\n340 g water\n100 g starter, 10 g salt',
      methodNote: '4 h bulk, 2 h proof\nShallow score\n220 °C, lid off after 30 min',
      vsLastNote: '',
      pins: [{ label: 'Pale', x: 0.33, y: 0.62, note: 'Hardly any crust' }],
    },
    {
      photoAsset: photo2,
      daysAgo: 34,
      pantryNote: '450 g bread flour, 50 g whole wheat\n360 g water\n100 g starter, 10 g salt',
      methodNote: '5 h bulk, 2 h proof\nDeep score\n230 °C, lid off after 30 min',
      vsLastNote: 'Deeper score. It opened a little.',
      pins: [{ label: 'Tender', x: 0.5, y: 0.5 }],
      ratings: { blistering: null, gloss: 'same', color: 'more', height: 'same' },
    },
    {
      photoAsset: photo3,
      daysAgo: 21,
      pantryNote: '450 g bread flour, 50 g whole wheat\n360 g water\n100 g starter, 10 g salt',
      methodNote: '5 h bulk, overnight cold proof\nDeep score\n245 °C, lid off after 30 min',
      vsLastNote: 'Cold proof overnight. Better color, still a tight crumb.',
      pins: [{ label: 'Chewy', x: 0.51, y: 0.51, note: 'Tight in the middle' }],
      ratings: { blistering: 'more', gloss: 'same', color: 'more', height: 'more' },
      isDishReference: true,
    },
    {
      photoAsset: photo4,
      daysAgo: 3,
      pantryNote: '450 g bread flour, 50 g whole wheat\n375 g water\n100 g starter, 10 g salt',
      methodNote: '5 h bulk, overnight cold proof\nDeep score\n245 °C, lid off after 20 min',
      vsLastNote: 'Lid off ten minutes earlier. The ears finally stood up.',
      pins: [
        { label: 'Crisp', x: 0.31, y: 0.39, note: 'Blade held at a low angle' },
        { label: 'Toasted', x: 0.6, y: 0.71, note: 'It crackled while it cooled' },
      ],
      ratings: { blistering: 'more', gloss: 'less', color: 'more', height: 'more' },
      isBest: true,
    },
  ],
};
