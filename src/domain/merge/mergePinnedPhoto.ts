import type { GetChoice, PinnedPhoto, Side } from './conflicts';
import { mergePins, selectPin } from './mergePins';
import {
  hasLocalChange,
  hasRemoteChange,
  isDeepEqual,
  mapVersions,
  mergeField,
  selectField,
  type Versions,
} from './versions';

/** True when `side` replaced its photo, lined it up, or added or moved a pin on it. */
function hasWorkOnPhoto(versions: Versions<PinnedPhoto>, side: Side): boolean {
  const hasChange = side === 'local' ? hasLocalChange : hasRemoteChange;
  const pinPositions = versions[side].pins.map(({ id }) =>
    mapVersions(selectPin(selectField(versions, 'pins'), id), pin => pin && [pin.x, pin.y])
  );
  return [selectField(versions, 'photo'), selectField(versions, 'alignment'), ...pinPositions].some(
    hasChange
  );
}

/** An alignment and pin positions mean nothing on another photo, so they merge with it. */
export function mergePinnedPhoto(
  records: Versions<PinnedPhoto>,
  getChoice: GetChoice
): PinnedPhoto {
  const versions = mapVersions(records, ({ photo, alignment, pins }) => ({
    photo,
    alignment,
    pins,
  }));
  const { local, remote } = versions;
  const pinVersions = selectField(versions, 'pins');

  if (isDeepEqual(local.photo, remote.photo)) {
    const alignment = mergeField(versions, 'alignment');
    return { photo: local.photo, alignment, pins: mergePins(pinVersions, getChoice) };
  }
  const isReplacedRemotely = hasRemoteChange(selectField(versions, 'photo'));
  if (hasWorkOnPhoto(versions, isReplacedRemotely ? 'local' : 'remote')) {
    return getChoice({ type: 'photo', key: 'photo', local, remote }) === 'remote' ? remote : local;
  }
  return { ...(isReplacedRemotely ? remote : local), pins: mergePins(pinVersions, getChoice) };
}
