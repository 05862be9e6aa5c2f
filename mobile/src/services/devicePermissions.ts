export type DevicePermission = 'camera' | 'photos' | 'contacts'

export class PermissionDeniedError extends Error {
  constructor(readonly permission: DevicePermission) {
    super(`The device permission "${permission}" is denied`)
  }
}

export async function requirePermission(
  permission: DevicePermission,
  request: () => Promise<{ granted: boolean }>
): Promise<void> {
  if (!(await request()).granted) throw new PermissionDeniedError(permission)
}
