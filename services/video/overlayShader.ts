import { FALSE_COLOR_BANDS, type FalseColorBand } from '@/services/video/falseColorBands';

export type SamplerType = 'sampler2D' | 'samplerExternalOES';

export interface ShaderSources {
  vertex: string;
  fragment: string;
}

const VERTEX_SOURCE = `
attribute vec2 position;

uniform mat2 viewToFrame;
uniform vec2 viewCenter;
uniform mat4 textureMatrix;
uniform vec2 frameSize;

varying vec2 texturePoint;
varying vec2 pixelStepX;
varying vec2 pixelStepY;
varying float stripePhase;

const float STRIPES_PER_SHORT_SIDE = 40.0;

void main() {
  vec2 viewPoint = vec2(position.x, -position.y) * 0.5;
  vec2 framePoint = viewToFrame * viewPoint + viewCenter;
  texturePoint = (textureMatrix * vec4(framePoint.x, 1.0 - framePoint.y, 0.0, 1.0)).xy;
  pixelStepX = textureMatrix[0].xy / frameSize.x;
  pixelStepY = textureMatrix[1].xy / frameSize.y;
  stripePhase = dot(framePoint, frameSize) / min(frameSize.x, frameSize.y) * STRIPES_PER_SHORT_SIDE;
  gl_Position = vec4(position, 0.0, 1.0);
}
`;

function createBandStatement({ minIre, maxIre, rgb }: FalseColorBand): string {
  return `if (ire >= ${minIre.toFixed(1)} && ire <= ${maxIre.toFixed(1)}) return vec3(${rgb.join(', ')}) / 255.0;`;
}

function createFragmentSource(samplerType: SamplerType): string {
  const extension = samplerType === 'samplerExternalOES' ? '#extension GL_OES_EGL_image_external : require' : '';
  return `${extension}
// mediump cannot address one pixel of a 1080p frame.
#ifdef GL_FRAGMENT_PRECISION_HIGH
precision highp float;
#else
precision mediump float;
#endif

uniform ${samplerType} frameTexture;
uniform float zebraOpacity;
uniform float peakingOpacity;
uniform float falseColorOpacity;
uniform float zebraThreshold;
uniform vec3 peakingColor;
uniform float saturation;

varying vec2 texturePoint;
varying vec2 pixelStepX;
varying vec2 pixelStepY;
varying float stripePhase;

const vec3 BT709_LUMA_WEIGHTS = vec3(0.2126, 0.7152, 0.0722);
const vec3 STRIPE_COLOR = vec3(0.1);
const float PEAKING_THRESHOLD = 0.1;

float getLuma(vec3 color) {
  return dot(color, BT709_LUMA_WEIGHTS);
}

float roundToIre(float luma) {
  return floor(luma * 100.0 + 0.5);
}

// Unlike the gradient, the second derivative is small on a blurred edge of high contrast.
float getSecondDerivative(float luma, vec2 pixelStep) {
  float previousLuma = getLuma(texture2D(frameTexture, texturePoint - pixelStep).rgb);
  float nextLuma = getLuma(texture2D(frameTexture, texturePoint + pixelStep).rgb);
  return previousLuma - 2.0 * luma + nextLuma;
}

vec3 getFalseColor(float luma) {
  float ire = roundToIre(luma);
  ${FALSE_COLOR_BANDS.map(createBandStatement).join('\n  ')}
  return vec3(luma);
}

void main() {
  vec3 color = clamp(texture2D(frameTexture, texturePoint).rgb, 0.0, 1.0);
  float luma = getLuma(color);

  if (falseColorOpacity > 0.0) {
    color = mix(color, getFalseColor(luma), falseColorOpacity);
  }
  if (roundToIre(luma) >= roundToIre(zebraThreshold) && fract(stripePhase) < 0.5) {
    color = mix(color, STRIPE_COLOR, zebraOpacity);
  }
  if (peakingOpacity > 0.0) {
    float sharpness = abs(getSecondDerivative(luma, pixelStepX)) + abs(getSecondDerivative(luma, pixelStepY));
    color = mix(color, peakingColor, peakingOpacity * step(PEAKING_THRESHOLD, sharpness));
  }

  gl_FragColor = vec4(mix(vec3(getLuma(color)), color, saturation), 1.0);
}
`;
}

/**
 * Returns the GLSL ES 1.00 program that draws a frame with false color, zebra and focus peaking, in that order.
 *
 * The host sets each field of `OverlayUniforms` as the uniform of the same name, and supplies these itself:
 *
 * - `attribute vec2 position`: a quad that fills the viewport, in clip space (-1 to 1, y upwards).
 * - `frameTexture`: the frame as full-range RGB, with LINEAR filtering and CLAMP_TO_EDGE wrapping.
 * - `vec2 frameSize`: the unrotated frame's width and height in pixels.
 * - `mat4 textureMatrix`: column-major, from (s, t, 0, 1) to texture coordinates, where (0, 0) is the unrotated
 *   frame's bottom left corner and (1, 1) its top right. Android passes `SurfaceTexture.getTransformMatrix`
 *   unchanged. WebGL passes the identity after an upload with UNPACK_FLIP_Y_WEBGL, and t → 1 - t without it.
 *
 * With the three opacities and `saturation` at 0, every color channel holds the luma that `LumaImage` needs.
 */
export function createOverlayShaderSources(samplerType: SamplerType): ShaderSources {
  return { vertex: VERTEX_SOURCE, fragment: createFragmentSource(samplerType) };
}
