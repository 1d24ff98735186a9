const ASCII_TEXT = /^[ -~]*$/;
const NUMBERED_LABEL = /^(\D*)(\d+)(?:\s*([+-])\s*(\d+(?:\.\d+)?))?([^]*)$/;
const CHAINAGE_PREFIX = /^(no|sta)(-?)$/;

/** Returns the key by which labels are compared: `Ｎｏ．３` and `no.3` are one station. */
export function normalizeLabel(label) {
  // On a phone, normalize() is a call into the platform, and most labels need none.
  const text = ASCII_TEXT.test(label) ? label : label.normalize('NFKC');
  return text.trim().toLowerCase();
}

/** Splits `No.3+10 L` into the prefix `no`, the number 3, the offset 10 and the suffix ` l`. */
export function parseLabel(label) {
  const key = normalizeLabel(label).replaceAll('−', '-');
  const [
    ,
    rawPrefix = key,
    digits = '-1',
    sign = '+',
    offset = '0',
    suffix = '',
  ] = NUMBERED_LABEL.exec(key) ?? [];
  const prefix = rawPrefix.replace(/[.\s]/g, '');
  // `No.-1` is the station before No.0, whereas the hyphen of `P-1` is part of the name.
  const [, chainagePrefix, numberSign = ''] =
    CHAINAGE_PREFIX.exec(prefix) ?? [];
  return {
    isChainage: chainagePrefix !== undefined,
    prefix: chainagePrefix ?? prefix,
    number: Number(`${numberSign}${digits}`),
    offset: Number(chainagePrefix ? `${sign}${offset}` : offset),
    suffix,
  };
}

function compareTexts(left, right) {
  return Number(left > right) - Number(left < right);
}

export function compareParsedLabels(left, right) {
  return (
    compareTexts(left.prefix, right.prefix) ||
    left.number - right.number ||
    left.offset - right.offset ||
    compareTexts(left.suffix, right.suffix)
  );
}

/** Orders labels along the road: No.2, No.2+10, No.10. */
export function compareStationLabels(left, right) {
  return compareParsedLabels(parseLabel(left), parseLabel(right));
}
