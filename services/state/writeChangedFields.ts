import isEqual from 'fast-deep-equal';

import type { StoreWriter } from '@/services/state/storeAccess';

/** Leaves out each field that is deeply equal in `state`, since a new object would be sent and rendered again. */
export function writeChangedFields<State, Field extends keyof State>(
  writer: StoreWriter<State, NoInfer<Field>>,
  state: State,
  fields: Pick<State, Field>,
): void {
  const changedEntries = Object.entries(fields).filter(([name, value]) => !isEqual(value, state[name as Field]));
  if (changedEntries.length > 0) writer.setState(Object.fromEntries(changedEntries) as Partial<Pick<State, Field>>);
}
