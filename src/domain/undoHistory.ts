const MAX_UNDO_STEP_COUNT = 50;

export interface UndoHistory<Value> {
  past: Value[];
  present: Value;
  future: Value[];
  /** Consecutive changes with the same key, such as keystrokes in one field, are one undo step. */
  mergeKey: string | null;
}

export function createHistory<Value>(present: Value): UndoHistory<Value> {
  return { past: [], present, future: [], mergeKey: null };
}

export function recordChange<Value>(
  history: UndoHistory<Value>,
  present: Value,
  mergeKey: string | null = null,
): UndoHistory<Value> {
  const isMerged = mergeKey !== null && mergeKey === history.mergeKey;
  const past = isMerged
    ? history.past
    : [...history.past, history.present].slice(-MAX_UNDO_STEP_COUNT);
  return { past, present, future: [], mergeKey };
}

export function undoChange<Value>(history: UndoHistory<Value>): UndoHistory<Value> {
  const present = history.past.at(-1);
  if (present === undefined) return history;
  const future = [history.present, ...history.future];
  return { past: history.past.slice(0, -1), present, future, mergeKey: null };
}

export function redoChange<Value>(history: UndoHistory<Value>): UndoHistory<Value> {
  const [present, ...future] = history.future;
  if (present === undefined) return history;
  return { past: [...history.past, history.present], present, future, mergeKey: null };
}

/** Transforms every entry, for a change that undo must not revert. */
export function mapHistory<Value>(
  history: UndoHistory<Value>,
  transform: (value: Value) => Value,
): UndoHistory<Value> {
  return {
    ...history,
    past: history.past.map(transform),
    present: transform(history.present),
    future: history.future.map(transform),
  };
}
