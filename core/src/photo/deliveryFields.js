// The dimension symbol that ends an item name, as in "Width w" or "高さh1".
const TRAILING_SYMBOL_PATTERN = /(?:^|[^A-Za-z\d])([A-Za-zΑ-ωℓ▽]\d{0,2})$/;
const OVERVIEW_TITLE = '全景';

function getMeasurement(row) {
  return {
    name: row.itemName,
    mark: row.itemName.match(TRAILING_SYMBOL_PATTERN)?.[1] ?? null,
    designValue: row.designValue,
    actualValue: row.actualValue,
    unit: row.unit,
  };
}

/**
 * Derives the electronic-delivery fields of a photo record, for its XMP and for
 * PHOTO.XML. An unknown field is null. Texts are as the user typed them.
 */
export function getDeliveryFields(photo) {
  const snapshot = photo.blackboardSnapshot;
  const isOverview = snapshot.pointLabel === null;
  const itemNames = snapshot.rows.map(row => row.itemName).join('・');
  const remarks = snapshot.manualTexts
    .filter(({text}) => text !== '')
    .map(({label, text}) => (label ? `${label}: ${text}` : text));
  return {
    constructionName: snapshot.projectName,
    contractor: snapshot.contractor,
    largeClassification: '工事',
    photoClassification: '出来形管理写真',
    constructionType: snapshot.workTypeName,
    middleClassification: photo.deliveryMeta?.middleClassification ?? null,
    smallClassification: photo.deliveryMeta?.smallClassification ?? null,
    title: `${itemNames} ${snapshot.pointLabel ?? OVERVIEW_TITLE}`,
    shootingSpot: snapshot.pointLabel,
    shootingDate: photo.takenAt.split('T')[0],
    isRepresentative: photo.isRepresentative ?? false,
    isFrequencyOfSubmission: !isOverview,
    measurements: isOverview ? [] : snapshot.rows.map(getMeasurement),
    contractorRemarks: remarks.length > 0 ? remarks.join(' / ') : null,
  };
}
