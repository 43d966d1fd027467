import { accountScenes } from './accountScenes';
import { coinScenes } from './coinScenes';
import { logScenes } from './logScenes';
import { plazaScenes } from './plazaScenes';
import { signInScenes } from './signInScenes';
import { twinFrameScenes } from './twinFrameScenes';

export const SCENES = [
  ...signInScenes,
  ...logScenes,
  ...twinFrameScenes,
  ...plazaScenes,
  ...coinScenes,
  ...accountScenes,
];
