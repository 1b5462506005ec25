export type ScriptFileErrorReason =
  | 'empty'
  | 'tooLong'
  | 'tooLarge'
  | 'undecodable'
  | 'damaged'
  | 'legacyWord'
  | 'unsupportedType'
  | 'notBackup'
  | 'newerBackup';

/** A script file or a backup was refused. `reason` selects the message that the user sees. */
export class ScriptFileError extends Error {
  override readonly name = 'ScriptFileError';

  constructor(
    readonly reason: ScriptFileErrorReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
