import type { Driver } from './createDriver';

/** `longText` holds the longest text that each field allows. */
export const KITCHEN_NAMES = ['signedOut', 'empty', 'sample', 'longText'] as const;
export type KitchenName = (typeof KITCHEN_NAMES)[number];

export interface Scene {
  /** `<screen>-<state>`. */
  name: string;
  kitchenName: KitchenName;
  /** Starts on the app's first screen, with no fault set. */
  open(driver: Driver): Promise<unknown>;
}

/** Takes each scene's `open` by its name. */
export function defineScenes(
  scenesByKitchen: Partial<Record<KitchenName, Record<string, Scene['open']>>>
): Scene[] {
  return KITCHEN_NAMES.flatMap(kitchenName =>
    Object.entries(scenesByKitchen[kitchenName] ?? {}).map(([name, open]) => ({
      name,
      kitchenName,
      open,
    }))
  );
}
