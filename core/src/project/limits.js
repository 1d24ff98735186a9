export const LIMITS = {
  pointsPerItem: 500,
  nameLength: 80,
  labelLength: 40,
  manualTextLength: 120,
  // Android cannot read a stored value over about 2 MB, and a character takes up to 3 bytes.
  storedValueLength: 650_000,
};
