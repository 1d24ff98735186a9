export const slopeProtection = {
  id: 'slope-protection',
  name: {en: 'Slope protection', ja: '法面工'},
  rows: [],
};
