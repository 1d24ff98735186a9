export {
  ACCEPTABLE_DELIVERY_PROBLEMS,
  DELIVERY_PROBLEMS,
  filterDeliverableEntries,
  listDeliveryEntries,
} from './deliveryEntries.js';
export {
  DELIVERY_MEDIA,
  DELIVERY_PATHS,
  listDeliverySketches,
  planDelivery,
} from './deliveryPlan.js';
export {normalizeDeliveryText} from './deliveryText.js';
export {summarizeForbiddenCharacters} from './forbiddenCharacters.js';
export {encodePhotoDtd, encodePhotoXml} from './photoXml.js';
