export type DevicePermission = 'camera' | 'photos' | 'contacts'

export class PermissionDeniedError extends Error {
  constructor(readonly permission: DevicePermission) {
    super(`The device permission "${permission}" is denied`)
  }
}

export async function requirePermission<Response extends { granted: boolean }>(
  permission: DevicePermission,
  request: () => Promise<Response>
): Promise<Response> {
  const response = await request()
  if (!response.granted) throw new PermissionDeniedError(permission)
  return response
}
