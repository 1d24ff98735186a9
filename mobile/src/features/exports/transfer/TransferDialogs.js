import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {ArchiveList} from '../../../components/ArchiveList.js';
import {Button} from '../../../components/Button.js';
import {Card} from '../../../components/Card.js';
import {Notice} from '../../../components/Notice.js';
import {ShareNextArchiveButton} from '../../../components/ShareNextArchiveButton.js';
import {Sheet} from '../../../components/Sheet.js';
import {Text} from '../../../components/Text.js';
import {useArchiveSharing} from '../../../hooks/useArchiveSharing.js';
import {useErrorHandler} from '../../../hooks/useErrorHandler.js';
import {useServices} from '../../../hooks/useServices.js';
import {exportJobInterrupted} from '../../../store/exportJobs/exportJobsSlice.js';
import {completeExport} from '../../../store/exportJobs/exportThunks.js';
import {PackageProgressDialog} from '../PackageProgressDialog.js';
import {PhotoWarnings} from '../PhotoWarnings.js';

/** The job is done once every part has been shared. Closing the sheet earlier interrupts it. */
function SharePartsSheet({result: {job, archives, photoProblems}, onClose}) {
  const {t} = useTranslation('exports');
  const dispatch = useDispatch();
  const {reportError} = useErrorHandler();
  const sharing = useArchiveSharing(archives);
  const areAllShared = !sharing.nextArchive;

  useEffect(() => {
    if (areAllShared) {
      dispatch(completeExport(job)).catch(reportError);
    }
  }, [areAllShared, dispatch, job, reportError]);

  function closeSheet() {
    if (!areAllShared) {
      dispatch(exportJobInterrupted(job.id));
    }
    onClose();
  }

  const footer = areAllShared ? (
    <Button title={t('done')} onPress={closeSheet} />
  ) : (
    <ShareNextArchiveButton sharing={sharing} />
  );
  return (
    <Sheet
      title={t('transfer.readyTitle')}
      subtitle={t('transfer.readyMessage', {count: archives.length})}
      footer={footer}
      onClose={closeSheet}>
      <PhotoWarnings {...photoProblems} />
      <ArchiveList sharing={sharing} />
    </Sheet>
  );
}

function UploadedSheet({result: {job, photoProblems}, onClose}) {
  const {t} = useTranslation('exports');
  const {api} = useServices();
  const counts = [
    t('photoCount', {count: job.photoCount}),
    t('pointCount', {count: job.rowCount}),
  ];
  return (
    <Sheet
      title={t('transfer.sentTitle')}
      footer={<Button title={t('done')} onPress={onClose} />}
      onClose={onClose}>
      <Notice tone="success" title={counts.join(' · ')} />
      <PhotoWarnings {...photoProblems} />
      <Text color="textSecondary">{t('transfer.sentMessage')}</Text>
      <Card>
        <Text isBold selectable align="center">
          {api.officeUrl}
        </Text>
      </Card>
    </Sheet>
  );
}

/** The progress, then the result, of a transfer that `runner` from `useExportRunner` runs. */
export function TransferDialogs({runner: {task, kind, result, clearResult}}) {
  if (kind !== 'pc_transfer') {
    return null;
  }
  if (!result) {
    return <PackageProgressDialog task={task} />;
  }
  const ResultSheet = result.archives ? SharePartsSheet : UploadedSheet;
  return <ResultSheet result={result} onClose={clearResult} />;
}
