export interface WifiCredentials {
  /** Starts with `DIRECT-` and two letters or digits, as Android requires. */
  ssid: string;
  passphrase: string;
}

export type WifiBand = '5GHz' | '2.4GHz' | 'auto';

export interface DirectWifi {
  /** How this phone offers direct Wi-Fi as the camera: Android hosts a group, iOS uses peer-to-peer. */
  readonly hostingMethod: 'group' | 'peerToPeer' | 'unsupported';
  /** Resolves with the group owner's IP address. Rejects with ERR_WIFI_OFF or ERR_GROUP_FAILED. */
  startGroup(credentials: WifiCredentials, band: WifiBand): Promise<string>;
  stopGroup(): Promise<void>;
  /** Stays pending while the system asks the user. Rejects with ERR_WIFI_OFF or ERR_JOIN_FAILED. */
  joinGroup(credentials: WifiCredentials): Promise<void>;
  /** Also rejects a pending `joinGroup`. */
  leaveGroup(): Promise<void>;
}
