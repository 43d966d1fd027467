import photo1 from '../../sample-photos/pancakes-1.jpg';
import photo2 from '../../sample-photos/pancakes-2.jpg';
import photo3 from '../../sample-photos/pancakes-3.jpg';
import type { SampleDish } from '../SampleDish';

export const pancakes: SampleDish = {
  name: 'Pancakes',
  remakes: [
    {
      photoAsset: photo1,
      daysAgo: 36,
      pantryNote: '200 g flour, 2 eggs\n300 ml milk\n2 tsp baking powder',
      methodNote: 'Whisk until smooth\nButtered pan on high heat',
      vsLastNote: '',
      pins: [{ label: 'Patchy', x: 0.37, y: 0.37, note: 'The butter pooled in the pan' }],
    },
    {
      photoAsset: photo2,
      daysAgo: 15,
      pantryNote: '200 g flour, 2 eggs\n300 ml buttermilk\n2 tsp baking powder',
      methodNote: 'Fold until just mixed\nButtered pan on medium heat',
      vsLastNote: 'Buttermilk made them softer.',
      pins: [{ label: 'Tender', x: 0.56, y: 0.7 }],
      ratings: { blistering: null, gloss: 'more', color: 'more', height: 'more' },
    },
    {
      photoAsset: photo3,
      daysAgo: 8,
      pantryNote: '200 g flour, 2 eggs\n280 ml buttermilk\n2 tsp baking powder',
      methodNote: 'Fold until just mixed, rest 20 min\nWiped pan on medium heat',
      vsLastNote: 'Rested the batter. Even color.',
      pins: [
        { label: 'Fluffy', x: 0.6, y: 0.7, note: 'Flipped when the bubbles stayed open' },
        { label: 'Glossy', x: 0.4, y: 0.42 },
      ],
      ratings: { blistering: null, gloss: 'more', color: 'more', height: 'more' },
    },
  ],
};
