import { resizeCanvas } from '@/dev/media/canvas';
import { TaskQueue } from '@/services/events/TaskQueue';
import { createOverlayShaderSources } from '@/services/video/overlayShader';
import type { OverlayUniforms } from '@/services/video/OverlayUniforms';

const QUAD_POSITIONS = new Float32Array([-1, -1, 1, -1, -1, 1, 1, 1]);
/** t → 1 - t, because WebGL uploads the top row first. */
const TEXTURE_MATRIX = [1, 0, 0, 0, 0, -1, 0, 0, 0, 0, 1, 0, 0, 1, 0, 1];

function createProgram(gl: WebGL2RenderingContext): WebGLProgram {
  const { vertex, fragment } = createOverlayShaderSources('sampler2D');
  const program = gl.createProgram();
  gl.attachShader(program, compileShader(gl, gl.VERTEX_SHADER, vertex));
  gl.attachShader(program, compileShader(gl, gl.FRAGMENT_SHADER, fragment));
  gl.linkProgram(program);
  if (!gl.getProgramParameter(program, gl.LINK_STATUS)) {
    throw new Error(`the overlay program failed to link: ${gl.getProgramInfoLog(program)}`);
  }
  return program;
}

function compileShader(gl: WebGL2RenderingContext, type: GLenum, source: string): WebGLShader {
  const shader = gl.createShader(type);
  if (shader === null) throw new Error(`createShader returned null for type ${type}`);
  gl.shaderSource(shader, source);
  gl.compileShader(shader);
  if (!gl.getShaderParameter(shader, gl.COMPILE_STATUS)) {
    throw new Error(`the overlay shader failed to compile: ${gl.getShaderInfoLog(shader)}`);
  }
  return shader;
}

/** Reads the drawing buffer without blocking. The rows run from bottom to top. */
async function readPixels(gl: WebGL2RenderingContext): Promise<ImageData> {
  const image = new ImageData(gl.canvas.width, gl.canvas.height);
  gl.bufferData(gl.PIXEL_PACK_BUFFER, image.data.length, gl.STREAM_READ);
  gl.readPixels(0, 0, image.width, image.height, gl.RGBA, gl.UNSIGNED_BYTE, 0);
  const fence = gl.fenceSync(gl.SYNC_GPU_COMMANDS_COMPLETE, 0);
  gl.flush();
  while (fence && gl.clientWaitSync(fence, 0, 0) === gl.TIMEOUT_EXPIRED) {
    await new Promise((resolve) => setTimeout(resolve));
  }
  gl.deleteSync(fence);
  gl.getBufferSubData(gl.PIXEL_PACK_BUFFER, 0, image.data);
  return image;
}

/**
 * Draws frames on a canvas with the GLSL source that Android uses.
 * It renders offscreen, because without a GPU a visible WebGL canvas blocks the main thread on every frame.
 */
export class OverlayRenderer {
  private readonly gl: WebGL2RenderingContext;
  private readonly program: WebGLProgram;
  private readonly drawQueue = new TaskQueue();
  private isDrawQueued = false;
  private hasFrame = false;

  constructor(private readonly canvas: HTMLCanvasElement) {
    canvas.style.scale = '1 -1';
    const gl = new OffscreenCanvas(1, 1).getContext('webgl2', { antialias: false, depth: false });
    if (gl === null) throw new Error('the preview needs WebGL 2, which this browser does not provide');
    this.gl = gl;
    this.program = createProgram(gl);
    gl.useProgram(this.program);
    gl.bindBuffer(gl.PIXEL_PACK_BUFFER, gl.createBuffer());

    const positionLocation = gl.getAttribLocation(this.program, 'position');
    gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer());
    gl.bufferData(gl.ARRAY_BUFFER, QUAD_POSITIONS, gl.STATIC_DRAW);
    gl.enableVertexAttribArray(positionLocation);
    gl.vertexAttribPointer(positionLocation, 2, gl.FLOAT, false, 0, 0);

    gl.bindTexture(gl.TEXTURE_2D, gl.createTexture());
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
    gl.uniformMatrix4fv(this.getLocation('textureMatrix'), false, TEXTURE_MATRIX);
  }

  setUniforms({ viewToFrame, viewCenter, peakingColor, ...scalars }: OverlayUniforms): void {
    this.gl.uniformMatrix2fv(this.getLocation('viewToFrame'), false, viewToFrame);
    this.gl.uniform2fv(this.getLocation('viewCenter'), viewCenter);
    this.gl.uniform3fv(this.getLocation('peakingColor'), peakingColor);
    for (const [name, value] of Object.entries(scalars)) this.gl.uniform1f(this.getLocation(name), value);
    this.redrawFrame();
  }

  drawFrame(frame: VideoFrame): void {
    const { gl } = this;
    gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, frame);
    gl.uniform2f(this.getLocation('frameSize'), frame.displayWidth, frame.displayHeight);
    this.hasFrame = true;
    this.redrawFrame();
  }

  /** Calls made during a draw share the next one. */
  redrawFrame(): void {
    if (this.isDrawQueued) return;
    this.isDrawQueued = true;
    void this.drawQueue.enqueue(() => {
      this.isDrawQueued = false;
      return this.drawToCanvas();
    });
  }

  /** A browser allows only 16 WebGL contexts at a time. */
  release(): void {
    this.gl.getExtension('WEBGL_lose_context')?.loseContext();
  }

  private async drawToCanvas(): Promise<void> {
    const { gl, canvas } = this;
    const width = Math.round(canvas.clientWidth * devicePixelRatio);
    const height = Math.round(canvas.clientHeight * devicePixelRatio);
    if (!this.hasFrame || width === 0 || height === 0) return;
    resizeCanvas(gl.canvas, { width, height });
    gl.viewport(0, 0, width, height);
    gl.drawArrays(gl.TRIANGLE_STRIP, 0, 4);
    const image = await readPixels(gl);
    resizeCanvas(canvas, image);
    canvas.getContext('2d')?.putImageData(image, 0, 0);
  }

  private getLocation(uniformName: string): WebGLUniformLocation | null {
    return this.gl.getUniformLocation(this.program, uniformName);
  }
}
