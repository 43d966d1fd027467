import { useExports } from './useExports';

export function useExportCount(): number {
  return useExports().data?.length ?? 0;
}
