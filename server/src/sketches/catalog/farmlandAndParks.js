export const farmlandAndParks = {
  id: 'farmland-and-parks',
  name: {en: 'Farmland and parks', ja: '農業土木・公園'},
  rows: [],
};
