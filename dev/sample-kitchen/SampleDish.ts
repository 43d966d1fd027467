import type { Pin, Quality, Rating, Remake } from '@domain/entities';

export interface SampleRemake extends Pick<Remake, 'pantryNote' | 'methodNote' | 'vsLastNote'> {
  /** The module id of a file in dev/sample-photos. */
  photoAsset: number;
  daysAgo: number;
  pins: (Pick<Pin, 'label' | 'x' | 'y'> & { note?: string })[];
  ratings?: Record<Quality, Rating | null>;
  isBest?: boolean;
  isDishReference?: boolean;
}

export interface SampleDish {
  name: string;
  /** Oldest first. Each compares with the one before it. */
  remakes: SampleRemake[];
}
