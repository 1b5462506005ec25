export interface Display {
  /** The screen stays on while any `tag` asks for it. */
  setKeepAwake(tag: string, isEnabled: boolean): Promise<void>;
  /** True sets the minimum brightness, and false restores the user's. */
  setDimmed(isDimmed: boolean): Promise<void>;
  /** False locks a phone to portrait. A tablet always rotates. */
  setRotationAllowed(isAllowed: boolean): Promise<void>;
}
