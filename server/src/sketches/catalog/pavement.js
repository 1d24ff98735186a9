export const pavement = {
  id: 'pavement',
  name: {en: 'Pavement', ja: '舗装工'},
  rows: [],
};
