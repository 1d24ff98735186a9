export const retainingWalls = {
  id: 'retaining-walls',
  name: {en: 'Retaining walls', ja: '擁壁工'},
  rows: [],
};
