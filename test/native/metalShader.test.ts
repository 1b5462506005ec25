import { readFileSync } from 'node:fs';

import { createOverlayShaderSources } from '@/services/video/overlayShader';

const { vertex, fragment } = createOverlayShaderSources('sampler2D');
const glslSource = vertex + fragment;
const swiftSource = readFileSync('modules/media/ios/Playback/OverlayShader.swift', 'utf8');
const recordsSource = readFileSync('modules/media/ios/MediaRecords.swift', 'utf8');

/** Rewrites Metal's spelling of types, inputs and sampling to GLSL's, on one line. */
function toGlslSpelling(source: string) {
  return source
    .replace(/^\s*(\/\/|#).*$/gm, '')
    .replace(/\s+/g, ' ')
    .replace(/\b(simd_)?float2x2\b/g, 'mat2')
    .replace(/\b(?:simd_)?float(\d)\b/g, 'vec$1')
    .replace(/\bFloat\b/g, 'float')
    .replace(/\bconstant\b/g, 'const')
    .replace(/\b(uniforms|varyings)\./g, '')
    .replaceAll('frameTexture.sample(frameSampler,', 'texture2D(frameTexture,')
    .replaceAll('getSecondDerivative(frameTexture, texturePoint, ', 'getSecondDerivative(')
    .replace('return vec4(', 'gl_FragColor = vec4(');
}

function readStructBody(source: string, name: string) {
  return source.match(new RegExp(`struct ${name}\\b[^{]*{([^{}]*)`))?.[1] ?? '';
}

/** `textureMatrix` exists for Android's SurfaceTexture alone. */
function listGlslUniforms() {
  const declarations = Array.from(glslSource.matchAll(/^uniform (\w+ \w+);/gm), ([, declaration]) => declaration);
  return declarations.filter((declaration) => !/textureMatrix|frameTexture/.test(declaration)).sort();
}

function listMetalUniforms(source: string) {
  return readStructBody(toGlslSpelling(source), 'Uniforms').match(/\w+ \w+(?=;)/g) ?? [];
}

function listStatements(source: string) {
  return toGlslSpelling(source)
    .split(/[;{}]/)
    .map((statement) => statement.trim());
}

/** Returns each constant, assignment, condition and return statement of the GLSL that `source` lacks. */
function findUnportedStatements(source: string) {
  const metalStatements = listStatements(source);
  return listStatements(glslSource)
    .filter((statement) => /=|^if |^return /.test(statement) && !/textureMatrix|gl_Position/.test(statement))
    .filter((statement) => !metalStatements.includes(statement));
}

test('the Metal shader has the uniforms of the GLSL', () => {
  expect(listMetalUniforms(swiftSource).sort()).toEqual(listGlslUniforms());
});

test('the Metal shader has each constant, false color band and formula of the GLSL', () => {
  expect(findUnportedStatements(swiftSource)).toEqual([]);
});

test('Swift lays the uniforms out as Metal reads them', () => {
  const fields = readStructBody(toGlslSpelling(swiftSource), 'ShaderUniforms').matchAll(/let (\w+): (\w+)/g);

  expect(Array.from(fields, ([, name, type]) => `${type} ${name}`)).toEqual(listMetalUniforms(swiftSource));
});

test('the Swift record receives every uniform but the frame size', () => {
  const fieldNames = readStructBody(recordsSource, 'OverlayUniforms').match(/(?<=@Field var )\w+/g) ?? [];
  const uniformNames = listGlslUniforms().map((declaration) => declaration.split(' ')[1]);

  expect([...fieldNames, 'frameSize'].sort()).toEqual(uniformNames.sort());
});

test.each([
  ['a missing uniform', 'float saturation;', ''],
  ['a uniform of another type', 'float3 peakingColor;', 'float4 peakingColor;'],
])('detects %s', (_, original, replacement) => {
  expect(listMetalUniforms(swiftSource.replace(original, replacement)).sort()).not.toEqual(listGlslUniforms());
});

test.each([
  ['a changed constant', /PEAKING_THRESHOLD = [\d.]+/, 'PEAKING_THRESHOLD = 9.0'],
  ['a changed false color band', /ire <= [\d.]+/, 'ire <= 999.0'],
  ['a changed formula', 'previousLuma - 2.0', 'previousLuma + 2.0'],
])('detects %s', (_, original, replacement) => {
  expect(findUnportedStatements(swiftSource.replace(original, replacement))).toHaveLength(1);
});
