export interface DeviceInfoAdapter {
  /** Returns the name that identifies this device in the list of a member's sessions. */
  getName(): string | undefined;
}
