export const shopFabrication = {
  id: 'shop-fabrication',
  name: {en: 'Shop fabrication', ja: '工場製作工'},
  rows: [],
};
