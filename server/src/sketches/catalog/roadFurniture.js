export const roadFurniture = {
  id: 'road-furniture',
  name: {en: 'Road furniture', ja: '道路付属施設'},
  rows: [],
};
