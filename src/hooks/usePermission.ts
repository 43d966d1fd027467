import { useState } from 'react';

import type { Permission } from '@adapters/system';

import { useAdapters } from './useServices';

export interface PermissionRequest {
  /** True after a refused request; render a `PermissionNotice` then. */
  isDenied: boolean;
  /** Call from the tap that needs the permission, never earlier. */
  request(): Promise<boolean>;
}

export function usePermission(permission: Permission): PermissionRequest {
  const { permissions } = useAdapters();
  const [isDenied, setIsDenied] = useState(false);
  return {
    isDenied,
    async request() {
      const isGranted = await permissions.request(permission);
      setIsDenied(!isGranted);
      return isGranted;
    },
  };
}
