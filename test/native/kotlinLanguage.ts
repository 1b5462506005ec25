import { parse, type SgNode } from '@ast-grep/napi';

import type { MapLiteral, NativeCall, NativeLanguage } from '@/test/native/NativeLanguage';
import { findChildren } from '@/test/native/syntaxTree';

const SAMPLE_MODULE = `
class SampleModule : Module() {
  override fun definition() = ModuleDefinition {
    Name("Sample")
    Events("onTick")
    Function("setVolume") { channel: Int, level: Int -> mixer.update { gain -> gain * level } }
    AsyncFunction("loadTrack").Coroutine { path: String -> player.load(path) }.runOnQueue(scope)
    AsyncFunction("stopTrack") { promise: Promise -> player.stop(promise) }
    View(SampleView::class) {
      Prop("tint") { view: SampleView, tint: Int -> view.tint = tint }
    }
  }
}
`;

/** The grammar wraps `name(…) { … }` in a second call, and `name(…).Coroutine { … }` in a navigation as well. */
function findClosureParameters(call: SgNode): SgNode[] {
  const parent = call.parent();
  const outerCall = parent?.kind() === 'navigation_expression' ? parent.parent() : parent;
  if (!outerCall) return [];
  return findChildren(outerCall, 'call_suffix/annotated_lambda/lambda_literal/lambda_parameters/variable_declaration');
}

function readCall(call: SgNode): NativeCall[] {
  const strings = findChildren(call, 'call_suffix/value_arguments/value_argument/string_literal/string_content');
  const parameters = findClosureParameters(call).filter((parameter) => !parameter.text().endsWith(': Promise'));
  return findChildren(call, 'simple_identifier').map((callee) => ({
    node: call,
    calleeName: callee.text(),
    stringArguments: strings.map((node) => node.text()),
    closureParameterCount: parameters.length,
  }));
}

function findMapLiterals(root: SgNode): MapLiteral[] {
  const calls = root.findAll({ rule: { kind: 'call_expression', regex: '^mapOf[<(]' } });
  return calls.map((node) => {
    const entries = findChildren(node, 'call_suffix/value_arguments/value_argument');
    return { node, keys: entries.flatMap((entry) => entry.text().match(/^"([^"]+)" to\s/)?.[1] ?? []) };
  });
}

/** The grammar misparses `fun interface`, `..<` and a call of a value named `open`, so the sources avoid them. */
export const kotlinLanguage: NativeLanguage = {
  name: 'Kotlin',
  fileExtension: '.kt',
  configKey: 'android',
  sampleModule: SAMPLE_MODULE,
  parseSource: (source) => parse('kotlin', source).root(),
  findCalls: (root) => root.findAll({ rule: { kind: 'call_expression' } }).flatMap(readCall),
  findMapLiterals,
  findModuleClassName(source) {
    const className = source.match(/^class (\w+) : Module\(\)/m)?.[1];
    return className ? `${source.match(/^package (\S+)/m)?.[1]}.${className}` : null;
  },
};
