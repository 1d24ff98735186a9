export const revetments = {
  id: 'revetments',
  name: {en: 'Revetments and bed protection', ja: '護岸・根固め'},
  rows: [],
};
