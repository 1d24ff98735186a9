export const earthwork = {
  id: 'earthwork',
  name: {en: 'Earthwork', ja: '土工'},
  rows: [],
};
