export const roadMaintenance = {
  id: 'road-maintenance',
  name: {en: 'Road maintenance', ja: '道路維持・修繕'},
  rows: [],
};
