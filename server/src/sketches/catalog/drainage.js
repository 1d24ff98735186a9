export const drainage = {
  id: 'drainage',
  name: {en: 'Drainage and culverts', ja: '排水・カルバート'},
  rows: [],
};
