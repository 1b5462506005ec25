export type HapticEffect = 'record' | 'photo' | 'step' | 'drag';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
