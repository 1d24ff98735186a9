import {formatMeasurementCsv} from '@sokuten/core';

import {formatExportFileName} from '../archives/formatExportFileName.js';

export function formatCsvFileName(project) {
  return formatExportFileName({name: project.name, extension: 'csv'});
}

/** Returns `projectData` with only the items in `itemIds`, or with all when that is undefined. */
export function filterItems(projectData, itemIds) {
  if (!itemIds) {
    return projectData;
  }
  const selectedIds = new Set(itemIds);
  return {
    ...projectData,
    items: projectData.items.filter(({id}) => selectedIds.has(id)),
  };
}

export function shareCsv({projectData, language}) {
  return async (dispatch, getState, {crypto, fileSystem, sharing}) => {
    const uri = fileSystem.getTemporaryUri(
      `csv/${crypto.createUuid()}/${formatCsvFileName(projectData.project)}`,
    );
    await fileSystem.writeFile(
      uri,
      formatMeasurementCsv({...projectData, language}),
    );
    await sharing.shareFile({uri, mimeType: 'text/csv'});
  };
}
