import {useMemo, useState} from 'react';
import {useDispatch} from 'react-redux';

import {useErrorHandler} from '../../../hooks/useErrorHandler.js';
import {useServices} from '../../../hooks/useServices.js';
import {useTask} from '../../../hooks/useTask.js';
import {restorePart} from '../../../store/backups/restorePart.js';
import {summarizeRestoredParts} from './summarizeRestoredParts.js';

// Cloud drives and mail apps give zip files varying types, and a filter would hide some.
const MIME_TYPES = ['*/*'];

/**
 * Restores the files that the user picks, each on its own, so that a damaged part
 * does not block the others. `failures` is `[{file, error}]` of the last pick.
 */
export function useRestore() {
  const dispatch = useDispatch();
  const {documentPicker, fileSystem} = useServices();
  const {reportError} = useErrorHandler();
  const task = useTask();
  const [restoredParts, setRestoredParts] = useState([]);
  const [failures, setFailures] = useState([]);

  async function restoreFile(file, {onProgress, signal}) {
    try {
      const part = await dispatch(
        restorePart({uri: file.uri, onProgress, signal}),
      );
      setRestoredParts(parts => [...parts, part]);
    } catch (error) {
      if (!signal.aborted) {
        reportError(error);
        setFailures(earlierFailures => [...earlierFailures, {file, error}]);
      }
    } finally {
      // The picker's copy, not the user's file.
      await fileSystem.deleteFile(file.uri);
    }
  }

  async function restorePickedFiles({onProgress, signal}) {
    const files = await documentPicker.pickFiles({
      mimeTypes: MIME_TYPES,
      allowsMultiple: true,
    });
    if (files.length > 0) {
      setFailures([]);
    }
    for (const [index, file] of files.entries()) {
      const position = {
        stage: 'restoring',
        partNumber: index + 1,
        partCount: files.length,
      };
      await restoreFile(file, {
        onProgress: progress => onProgress({...progress, ...position}),
        signal,
      });
    }
  }

  return {
    task,
    summaries: useMemo(
      () => summarizeRestoredParts(restoredParts),
      [restoredParts],
    ),
    failures,
    chooseFiles: () => task.run(restorePickedFiles),
  };
}
