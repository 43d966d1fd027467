export function getDatabaseName(kitchenId: string): string {
  return `kitchen-${kitchenId}.db`;
}

/** Every file of a kitchen is under this directory, so that deleting the account removes them all. */
export function getKitchenDirectory(kitchenId: string): string {
  return `kitchens/${kitchenId}`;
}

function getMediaDirectory(kitchenId: string): string {
  return `${getKitchenDirectory(kitchenId)}/media`;
}

export function getMediaPath(kitchenId: string, fileName: string): string {
  return `${getMediaDirectory(kitchenId)}/${fileName}`;
}
