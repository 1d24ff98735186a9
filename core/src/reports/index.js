export {formatMeasurementCsv} from './csv/formatMeasurementCsv.js';
