import { useStore } from 'zustand';

import type { Comparison } from '@domain/entities';
import { getGhostPins, isGhostAdopted, type GhostPin } from '@domain/pins';
import { ghostPinStore } from '@stores/ghostPinStore';

export interface GhostPins {
  /** False when the reference has no pins; the toggle is then disabled. */
  isAvailable: boolean;
  isVisible: boolean;
  /** Empty while the toggle is off. */
  listed: GhostPin[];
  /** The listed ghosts that fall on the photo and that no adopted pin covers. */
  drawn: GhostPin[];
}

export function useGhostPins({ remake, reference }: Comparison): GhostPins {
  const isToggleOn = useStore(ghostPinStore, state => state.isVisible);
  const ghosts = reference ? getGhostPins(reference, remake) : [];
  const listed = isToggleOn ? ghosts : [];
  return {
    isAvailable: ghosts.length > 0,
    isVisible: listed.length > 0,
    listed,
    drawn: listed.filter(ghost => ghost.isOnPhoto && !isGhostAdopted(ghost, remake.pins)),
  };
}
