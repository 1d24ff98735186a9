const KEY_NAMES = {
  '-': 'Plus or minus',
  '.': 'Decimal point',
  '<': 'Backspace',
};

/** The English names of the keypad's buttons that type `text`, where `<` is backspace. */
export function listKeyNames(text) {
  return [...text].map(character => KEY_NAMES[character] ?? character);
}
