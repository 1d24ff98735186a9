export const waterAndSewer = {
  id: 'water-and-sewer',
  name: {en: 'Water and sewer', ja: '上下水道'},
  rows: [],
};
