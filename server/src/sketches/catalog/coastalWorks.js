export const coastalWorks = {
  id: 'coastal-works',
  name: {en: 'Coastal works', ja: '海岸'},
  rows: [],
};
