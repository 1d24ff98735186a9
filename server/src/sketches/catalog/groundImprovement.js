export const groundImprovement = {
  id: 'ground-improvement',
  name: {en: 'Ground improvement', ja: '地盤改良工'},
  rows: [],
};
