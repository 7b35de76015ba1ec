// The user's say over a conversion's colors, as the converter's `leftOut`, `kept` and `swaps`.

/**
 * `edits` is a list of `{ kind: 'leftOut' | 'kept' | 'swapped', index, replacement }`, each made on
 * the result of those before it. Dropping one from the list takes it back.
 */
export function settingsForEdits(edits) {
  const leftOut = new Set();
  const kept = new Set();
  const swaps = {};
  for (const { kind, index, replacement } of edits) {
    // The beads that now show as this color: itself, and whatever was swapped to it.
    const swappedIn = Object.keys(swaps)
      .map(Number)
      .filter((from) => swaps[from] === index);
    const sources = index in swaps ? swappedIn : [index, ...swappedIn];
    if (kind === 'kept')
      (swappedIn.length > 0 ? swappedIn : sources).forEach((source) => kept.add(source));
    for (const source of sources) {
      if (kind === 'swapped') swaps[source] = replacement;
      if (kind === 'leftOut') leftOut.add(source);
    }
  }
  return { leftOut: [...leftOut], kept: [...kept].filter((index) => !leftOut.has(index)), swaps };
}
