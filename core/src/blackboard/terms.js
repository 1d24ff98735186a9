/** The words that built-in fields print as their label, by `labelKey`. */
const TERMS = {
  projectName: {en: 'Project', ja: '工事名'},
  contractNo: {en: 'Contract', ja: '工事番号'},
  contractor: {en: 'Contractor', ja: '受注者'},
  workTypeName: {en: 'Work type', ja: '工種'},
  pointLabel: {en: 'Point', ja: '測点'},
  date: {en: 'Date', ja: '撮影日'},
  itemName: {en: 'Item', ja: '測定項目'},
  standard: {en: 'Standard', ja: '規格値'},
  designValue: {en: 'Design', ja: '設計値'},
  actualValue: {en: 'Actual', ja: '実測値'},
  difference: {en: 'Difference', ja: '差'},
  judgement: {en: 'Result', ja: '判定'},

  middleClassification: {en: 'Category', ja: '種別'},
  smallClassification: {en: 'Detail', ja: '細別'},
  measurerName: {en: 'Measurer', ja: '測定者'},
  witness: {en: 'Witness', ja: '立会者'},
  supervisor: {en: 'Supervisor', ja: '監督員'},
  inspectionSubject: {en: 'Inspection', ja: '確認内容'},
  notes: {en: 'Notes', ja: '備考'},
  description: {en: 'Description', ja: '撮影内容'},
  workStage: {en: 'Stage', ja: '施工段階'},
  viewDirection: {en: 'Facing', ja: '撮影方向'},
  member: {en: 'Member', ja: '部位'},
  barSize: {en: 'Bar size', ja: '鉄筋径'},
  barCount: {en: 'Bars', ja: '本数'},
  cover: {en: 'Cover', ja: 'かぶり'},
  coreNo: {en: 'Core no.', ja: 'コア番号'},
  mixture: {en: 'Mixture', ja: '混合物'},
  reading1: {en: 't1', ja: 't1'},
  reading2: {en: 't2', ja: 't2'},
  reading3: {en: 't3', ja: 't3'},
  reading4: {en: 't4', ja: 't4'},
  pileNo: {en: 'Pile no.', ja: '杭番号'},
  pileType: {en: 'Pile type', ja: '杭種'},
  pileDiameter: {en: 'Diameter', ja: '杭径'},
  pileLength: {en: 'Length', ja: '杭長'},
  pipeType: {en: 'Pipe', ja: '管種・口径'},
  pipeSection: {en: 'Section', ja: '区間'},
  layerNo: {en: 'Layer', ja: '層'},
  material: {en: 'Material', ja: '材料'},
  roller: {en: 'Roller', ja: '転圧機械'},
  passCount: {en: 'Passes', ja: '転圧回数'},

  overview: {en: 'Overview', ja: '全景'},
  pass: {en: 'Pass', ja: '合格'},
  fail: {en: 'Fail', ja: '不合格'},
};

export function getBlackboardTerm(termKey, language) {
  return TERMS[termKey][language];
}

export const TERM_KEYS = Object.keys(TERMS);

/** A field that the user named has no `labelKey` and reads the same in every language. */
export function getFieldLabel(field, language) {
  return field.labelKey
    ? getBlackboardTerm(field.labelKey, language)
    : field.label;
}

export function getTemplateName(template, language) {
  return template.localizedNames?.[language] ?? template.name;
}
