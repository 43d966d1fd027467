import type { Dish, QualityRatings, Remake } from '../entities';
import { runMerge, type Choices, type MergeResult } from './conflicts';
import { mergePinnedPhoto } from './mergePinnedPhoto';
import { mergeText } from './mergeText';
import { mergeField, mergeValue, selectField, type Versions } from './versions';

export function mergeDish(versions: Versions<Dish>, choices: Choices): MergeResult<Dish> {
  return runMerge(choices, getChoice => ({
    id: versions.local.id,
    name: mergeText(selectField(versions, 'name'), { field: 'name' }, getChoice),
    coverPhoto: mergeField(versions, 'coverPhoto'),
    referenceRemakeId: mergeField(versions, 'referenceRemakeId'),
    bestRemakeId: mergeField(versions, 'bestRemakeId'),
    createdAt: versions.remote.createdAt,
    updatedAt: mergeField(versions, 'updatedAt'),
  }));
}

/** Ratings merge quality by quality only when both sides compared with the same remake. */
function mergeRatings(versions: Versions<QualityRatings | null>): QualityRatings | null {
  const { base, sent, local, remote } = versions;
  if (!local || local.comparedRemakeId !== remote?.comparedRemakeId) {
    return mergeValue(versions);
  }
  const { comparedRemakeId } = local;
  const unrated = { comparedRemakeId, blistering: null, gloss: null, color: null, height: null };
  const ratings: Versions<QualityRatings> = {
    base: base?.comparedRemakeId === comparedRemakeId ? base : unrated,
    sent: sent?.comparedRemakeId === comparedRemakeId ? sent : undefined,
    local,
    remote,
  };
  return {
    comparedRemakeId,
    blistering: mergeField(ratings, 'blistering'),
    gloss: mergeField(ratings, 'gloss'),
    color: mergeField(ratings, 'color'),
    height: mergeField(ratings, 'height'),
  };
}

export function mergeRemake(versions: Versions<Remake>, choices: Choices): MergeResult<Remake> {
  return runMerge(choices, getChoice => {
    const mergeNote = (field: 'pantryNote' | 'methodNote' | 'vsLastNote'): string =>
      mergeText(selectField(versions, field), { field }, getChoice);
    return {
      id: versions.local.id,
      dishId: mergeField(versions, 'dishId'),
      cookedOn: mergeField(versions, 'cookedOn'),
      ...mergePinnedPhoto(versions, getChoice),
      pantryNote: mergeNote('pantryNote'),
      methodNote: mergeNote('methodNote'),
      vsLastNote: mergeNote('vsLastNote'),
      referenceRemakeId: mergeField(versions, 'referenceRemakeId'),
      crop: mergeField(versions, 'crop'),
      qualityRatings: mergeRatings(selectField(versions, 'qualityRatings')),
      createdAt: versions.remote.createdAt,
      updatedAt: mergeField(versions, 'updatedAt'),
    };
  });
}
