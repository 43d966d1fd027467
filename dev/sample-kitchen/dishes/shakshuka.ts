import photo1 from '../../sample-photos/shakshuka-1.jpg';
import photo2 from '../../sample-photos/shakshuka-2.jpg';
import photo3 from '../../sample-photos/shakshuka-3.jpg';
import type { SampleDish } from '../SampleDish';

export const shakshuka: SampleDish = {
  name: 'Shakshuka',
  remakes: [
    {
      photoAsset: photo1,
      daysAgo: 38,
      pantryNote: '800 g tomatoes, 1 red pepper\n4 eggs\nCumin, paprika',
      methodNote: 'Simmer the sauce 10 min\nLid on for 8 min',
      vsLastNote: '',
      pins: [{ label: 'Overdone', x: 0.57, y: 0.35, note: 'Yolks set right through' }],
    },
    {
      photoAsset: photo2,
      daysAgo: 19,
      pantryNote: '800 g tomatoes, 1 red pepper\n4 eggs\nCumin, paprika, feta',
      methodNote: 'Simmer the sauce 20 min\nLid on for 6 min',
      vsLastNote: 'Thicker sauce. The yolks are almost there.',
      pins: [{ label: 'Tender', x: 0.41, y: 0.63 }],
      ratings: { blistering: null, gloss: 'more', color: 'more', height: null },
    },
    {
      photoAsset: photo3,
      daysAgo: 5,
      pantryNote: '800 g tomatoes, 2 red peppers\n4 eggs\nCumin, smoked paprika, feta',
      methodNote: 'Simmer the sauce 25 min\nLid on for 3 min',
      vsLastNote: 'Lid on for three minutes, not six. Runny yolks!',
      pins: [
        { label: 'Glossy', x: 0.33, y: 0.43, note: 'Off the heat while they still wobble' },
        { label: 'Jammy', x: 0.63, y: 0.69 },
      ],
      ratings: { blistering: null, gloss: 'more', color: 'more', height: null },
      isBest: true,
    },
  ],
};
