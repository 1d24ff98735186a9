import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {useServices} from '../../hooks/useServices.js';
import {useTask} from '../../hooks/useTask.js';
import {reimportPhotos} from '../../store/photos/reimportPhotos.js';

/** The state of "Re-import photo", which `<ReimportOverlay>` shows. */
export function useReimport() {
  const dispatch = useDispatch();
  const {documentPicker} = useServices();
  const task = useTask();
  const [results, setResults] = useState([]);

  /** With `photoId`, picks one file and matches it to that photo when it carries no id. */
  function reimportFiles(photoId) {
    return task.run(async ({onProgress, signal}) => {
      // Android's photo picker strips the GPS bytes, which would read as tampering.
      const files = await documentPicker.pickFiles({
        mimeTypes: ['image/jpeg'],
        allowsMultiple: photoId === undefined,
      });
      const options = {files, fallbackPhotoId: photoId, onProgress, signal};
      setResults(await dispatch(reimportPhotos(options)));
    });
  }

  return {task, results, reimportFiles, clearResults: () => setResults([])};
}
