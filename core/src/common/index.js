export {AppError} from './AppError.js';
export {groupBy, indexById, sortBySortOrder} from './collections.js';
export {COLOR_TOKENS} from './colorTokens.js';
export {concatenateBytes} from './concatenateBytes.js';
export {formatLocalDate, formatLocalTimestamp} from './dates.js';
export {sanitizeFileName} from './fileNames.js';
export {decodeUtf8, encodeUtf8} from './utf8.js';
