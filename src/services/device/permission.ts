import type { PermissionResponse } from 'expo';

import type { Permission } from '../photos';

type PermissionCall = () => Promise<PermissionResponse>;

export function createPermission(get: PermissionCall, request: PermissionCall): Permission {
  return {
    getStatus: async () => (await get()).status,
    request: async () => (await request()).status,
  };
}
