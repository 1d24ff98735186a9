export {createCancellationCheck, throwIfAborted} from './cancellation.js';
export {listTransferEntries} from './listTransferEntries.js';
export {listValueDifferences} from './listValueDifferences.js';
export {mergeProjectData} from './mergeProjectData.js';
export {PACKAGE_LIMITS} from './packageLimits.js';
export {planTransferPackage} from './planTransferPackage.js';
export {readTransferPart} from './readTransferPart.js';
export {readZipEntry} from './zip/readZipEntry.js';
export {writeZip} from './zip/writeZip.js';
