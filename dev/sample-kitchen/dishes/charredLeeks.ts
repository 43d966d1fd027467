import photo1 from '../../sample-photos/charred-leeks-1.jpg';
import photo2 from '../../sample-photos/charred-leeks-2.jpg';
import photo3 from '../../sample-photos/charred-leeks-3.jpg';
import type { SampleDish } from '../SampleDish';

export const charredLeeks: SampleDish = {
  name: 'Charred leeks',
  remakes: [
    {
      photoAsset: photo1,
      daysAgo: 30,
      pantryNote: '4 leeks\n2 tbsp olive oil\nRomesco',
      methodNote: 'Blanch 6 min\nOiled pan on medium heat, 3 min a side',
      vsLastNote: '',
      pins: [{ label: 'Soggy', x: 0.45, y: 0.52, note: 'They steamed in their own water' }],
    },
    {
      photoAsset: photo2,
      daysAgo: 16,
      pantryNote: '5 leeks\n2 tbsp olive oil\nRomesco',
      methodNote: 'Blanch 4 min, pat dry\nOiled pan on high heat, 3 min a side',
      vsLastNote: 'Proper stripes, but the oil smoked.',
      pins: [
        { label: 'Toasted', x: 0.44, y: 0.45 },
        { label: 'Chewy', x: 0.7, y: 0.41, note: 'Trim more of the green' },
      ],
      ratings: { blistering: 'more', gloss: 'same', color: 'more', height: null },
    },
    {
      photoAsset: photo3,
      daysAgo: 3,
      pantryNote: '5 leeks\n1 tbsp olive oil\nRomesco, sherry vinegar',
      methodNote: 'Blanch 4 min, pat dry\nDry pan on high heat, 4 min a side',
      vsLastNote: 'Dry pan first, oil after.',
      pins: [
        { label: 'Charred', x: 0.4, y: 0.36, note: 'Pressed under a second pan' },
        { label: 'Tender', x: 0.48, y: 0.66 },
      ],
      ratings: { blistering: 'more', gloss: 'more', color: 'more', height: null },
    },
  ],
};
