import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useTask} from '../../hooks/useTask.js';
import {retryExport, startExport} from '../../store/exportJobs/exportThunks.js';
import {useUploadAccess} from './transfer/useUploadAccess.js';

/** Starts and retries export jobs. `<TransferDialogs>` shows a transfer's progress and result. */
export function useExportRunner(taskOptions) {
  const {i18n} = useTranslation();
  const dispatch = useDispatch();
  const task = useTask(taskOptions);
  const {requestUploadAccess} = useUploadAccess();
  const [kind, setKind] = useState(null);
  const [result, setResult] = useState(null);

  async function runExport(createThunk, request) {
    if (request.destination === 'office' && !(await requestUploadAccess())) {
      return;
    }
    await task.run(async options => {
      setKind(request.kind);
      setResult(null);
      setResult(
        await dispatch(
          createThunk(request, {...options, language: i18n.language}),
        ),
      );
    });
  }

  return {
    task,
    kind,
    result,
    startJob: request => runExport(startExport, request),
    retryJob: job => runExport(retryExport, job),
    clearResult: () => setResult(null),
  };
}
