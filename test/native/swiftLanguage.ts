import { parse, type SgNode } from '@ast-grep/napi';

import type { MapLiteral, NativeCall, NativeLanguage } from '@/test/native/NativeLanguage';
import { findChildren } from '@/test/native/syntaxTree';

const SAMPLE_MODULE = `
public final class SampleModule: Module {
  public func definition() -> ModuleDefinition {
    Name("Sample")
    Events("onTick")
    Function("setVolume") { (channel: Int, level: Int) in mixer.update { gain in gain * level } }
    AsyncFunction("loadTrack") { (path: String) async throws -> Int in try await player.load(path) }
    AsyncFunction("stopTrack") { (promise: Promise) in player.stop(promise) }.runOnQueue(queue)
    View(SampleView.self) {
      Prop("tint") { (view: SampleView, tint: Int) in view.tint = tint }
    }
  }
}
`;

const CLOSURE_PARAMETER_PATH =
  'call_suffix/lambda_literal/lambda_function_type/lambda_function_type_parameters/lambda_parameter';

/** Reads both `name(…)` and `receiver.name(…)`. */
function readCall(call: SgNode): NativeCall[] {
  const strings = findChildren(call, 'call_suffix/value_arguments/value_argument/line_string_literal/line_str_text');
  const parameters = findChildren(call, CLOSURE_PARAMETER_PATH).filter((node) => !node.text().endsWith(': Promise'));
  const callees = [
    ...findChildren(call, 'simple_identifier'),
    ...findChildren(call, 'navigation_expression/navigation_suffix/simple_identifier'),
  ];
  return callees.map((callee) => ({
    node: call,
    calleeName: callee.text(),
    stringArguments: strings.map((node) => node.text()),
    closureParameterCount: parameters.length,
  }));
}

function findMapLiterals(root: SgNode): MapLiteral[] {
  return root.findAll({ rule: { kind: 'dictionary_literal' } }).map((node) => ({
    node,
    keys: node.fieldChildren('key').flatMap((key) => findChildren(key, 'line_str_text').map((text) => text.text())),
  }));
}

/** The grammar misparses `()` as a value and `nonisolated(unsafe)`, so the sources avoid them. */
export const swiftLanguage: NativeLanguage = {
  name: 'Swift',
  fileExtension: '.swift',
  configKey: 'apple',
  sampleModule: SAMPLE_MODULE,
  parseSource: (source) => parse('swift', source).root(),
  findCalls: (root) => root.findAll({ rule: { kind: 'call_expression' } }).flatMap(readCall),
  findMapLiterals,
  findModuleClassName: (source) => source.match(/^public final class (\w+): Module\b/m)?.[1] ?? null,
};
