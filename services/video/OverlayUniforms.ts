/** The overlay shader's inputs, named as its uniforms are. GLSL and Metal receive the same values. */
export interface OverlayUniforms {
  /**
   * Column-major 2 × 2 matrix from a point of the view to an offset from `viewCenter`.
   * The view runs from -0.5 to 0.5, with x to the right and y downwards.
   * The magnifier scales this matrix and not the view, so peaking runs on the stream's own pixels.
   */
  viewToFrame: [number, number, number, number];
  /** The point of the unrotated frame, from 0 to 1, that is at the center of the view. */
  viewCenter: [number, number];
  /** 0 disables an overlay and 1 enables it. */
  zebraOpacity: number;
  peakingOpacity: number;
  falseColorOpacity: number;
  /** Full-range luma from 0 to 1, which is IRE / 100. */
  zebraThreshold: number;
  /** Red, green and blue from 0 to 1. */
  peakingColor: [number, number, number];
  /** 1 for a live picture and 0 for a stale one. */
  saturation: number;
}
