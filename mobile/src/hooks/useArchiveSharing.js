import {useState} from 'react';

import {useServices} from './useServices.js';
import {useTask} from './useTask.js';

/**
 * Shares `archives`, a list of `{uri, fileName, byteCount, photoCount}`, one at a
 * time, since the share sheet takes one file. `nextArchive` is the first that has
 * not been offered yet, or undefined.
 */
export function useArchiveSharing(archives, mimeType = 'application/zip') {
  const {sharing} = useServices();
  const task = useTask();
  const [sharedUris, setSharedUris] = useState([]);
  const isShared = archive => sharedUris.includes(archive.uri);

  function shareArchive({uri}) {
    return task.run(async () => {
      await sharing.shareFile({uri, mimeType});
      setSharedUris(uris => [...uris, uri]);
    });
  }

  const nextArchive = archives.find(archive => !isShared(archive));
  return {archives, isShared, nextArchive, shareArchive};
}
