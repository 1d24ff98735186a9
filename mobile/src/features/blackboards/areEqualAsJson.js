/** Compares two templates or two sets of edits. Key order counts, and the editing functions preserve it. */
export function areEqualAsJson(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}
