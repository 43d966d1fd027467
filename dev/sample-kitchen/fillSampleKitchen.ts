import type { AppServices } from '@services/appServices';

/** Fills the signed-in kitchen through the app's services. Does nothing when it has dishes. */
export async function fillSampleKitchen(services: AppServices): Promise<void> {}
