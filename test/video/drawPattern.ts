import type { ShaderSources } from '@/services/video/overlayShader';
import type { OverlayUniforms } from '@/services/video/OverlayUniforms';

export interface PatternDrawing {
  sources: ShaderSources;
  uniforms: OverlayUniforms;
  /** Square, with the top row first. */
  texture: { sizePx: number; rgb: Uint8Array };
  textureMatrix: number[];
  frameSizePx: number;
}

/** Runs in the browser, so it can use nothing outside its body. Returns RGBA bytes, bottom row first. */
export function drawPattern({ sources, uniforms, texture, textureMatrix, frameSizePx }: PatternDrawing): Uint8Array {
  const gl = new OffscreenCanvas(frameSizePx, frameSizePx).getContext('webgl', { antialias: false })!;
  const program = gl.createProgram();
  for (const type of [gl.VERTEX_SHADER, gl.FRAGMENT_SHADER]) {
    const shader = gl.createShader(type)!;
    gl.shaderSource(shader, type === gl.VERTEX_SHADER ? sources.vertex : sources.fragment);
    gl.compileShader(shader);
    if (!gl.getShaderParameter(shader, gl.COMPILE_STATUS)) throw new Error(gl.getShaderInfoLog(shader)!);
    gl.attachShader(program, shader);
  }
  gl.bindAttribLocation(program, 0, 'position');
  gl.linkProgram(program);
  gl.useProgram(program);

  gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer());
  gl.bufferData(gl.ARRAY_BUFFER, new Float32Array([-1, -1, 1, -1, -1, 1, 1, 1]), gl.STATIC_DRAW);
  gl.enableVertexAttribArray(0);
  gl.vertexAttribPointer(0, 2, gl.FLOAT, false, 0, 0);

  gl.bindTexture(gl.TEXTURE_2D, gl.createTexture());
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
  gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGB, texture.sizePx, texture.sizePx, 0, gl.RGB, gl.UNSIGNED_BYTE, texture.rgb);

  const { viewToFrame, viewCenter, peakingColor, ...scalars } = uniforms;
  gl.uniformMatrix4fv(gl.getUniformLocation(program, 'textureMatrix'), false, textureMatrix);
  gl.uniform2f(gl.getUniformLocation(program, 'frameSize'), frameSizePx, frameSizePx);
  gl.uniformMatrix2fv(gl.getUniformLocation(program, 'viewToFrame'), false, viewToFrame);
  gl.uniform2fv(gl.getUniformLocation(program, 'viewCenter'), viewCenter);
  gl.uniform3fv(gl.getUniformLocation(program, 'peakingColor'), peakingColor);
  for (const [name, value] of Object.entries(scalars)) gl.uniform1f(gl.getUniformLocation(program, name), value);
  gl.drawArrays(gl.TRIANGLE_STRIP, 0, 4);

  const rgba = new Uint8Array(frameSizePx * frameSizePx * 4);
  gl.readPixels(0, 0, frameSizePx, frameSizePx, gl.RGBA, gl.UNSIGNED_BYTE, rgba);
  return rgba;
}
