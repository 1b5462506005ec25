/** `gallery` is add-only access. A permission that the phone does not need is always granted. */
export type PermissionName = 'camera' | 'microphone' | 'gallery' | 'nearbyWifi' | 'notifications';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt where the system still allows one. */
  request(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
