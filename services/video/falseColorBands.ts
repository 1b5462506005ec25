export interface FalseColorBand {
  name: 'crushed' | 'shadows' | 'middleGray' | 'skin' | 'highlights' | 'clipped';
  /** Both bounds are inclusive, and apply to luma rounded to a whole IRE. */
  minIre: number;
  maxIre: number;
  /** Red, green and blue from 0 to 255. */
  rgb: readonly [number, number, number];
}

/** From dark to bright. Luma outside every band is drawn gray. */
export const FALSE_COLOR_BANDS: readonly FalseColorBand[] = [
  { name: 'crushed', minIre: 0, maxIre: 2, rgb: [142, 68, 214] },
  { name: 'shadows', minIre: 3, maxIre: 10, rgb: [47, 111, 237] },
  { name: 'middleGray', minIre: 40, maxIre: 48, rgb: [52, 199, 89] },
  { name: 'skin', minIre: 58, maxIre: 68, rgb: [255, 143, 184] },
  { name: 'highlights', minIre: 93, maxIre: 98, rgb: [255, 224, 51] },
  { name: 'clipped', minIre: 99, maxIre: 100, rgb: [255, 59, 48] },
];
