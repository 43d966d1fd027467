import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ExportRecord } from '@domain/exports';
import { loadExports } from '@services/exports/exportRecords';

import { useKitchen } from './useKitchen';

/** This phone's exports, newest first. */
export function useExports(): UseQueryResult<ExportRecord[]> {
  const kitchen = useKitchen();
  return useQuery({ queryKey: ['exports', 'list'], queryFn: () => loadExports(kitchen) });
}
