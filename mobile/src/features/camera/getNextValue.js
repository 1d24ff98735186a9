/** The element after `value` in the cycle `values`. */
export function getNextValue(values, value) {
  return values[(values.indexOf(value) + 1) % values.length];
}
