import {useTranslation} from 'react-i18next';

import {ArchiveList} from '../../components/ArchiveList.js';
import {Button} from '../../components/Button.js';
import {ShareNextArchiveButton} from '../../components/ShareNextArchiveButton.js';
import {Sheet} from '../../components/Sheet.js';
import {useArchiveSharing} from '../../hooks/useArchiveSharing.js';

/** Shares the files of a long report one by one. */
export function ReportFilesSheet({files, mimeType, onClose}) {
  const {t} = useTranslation('reports');
  const sharing = useArchiveSharing(
    files.map(file => ({
      ...file,
      summary: t('itemCount', {count: file.itemCount}),
    })),
    mimeType,
  );
  const footer = sharing.nextArchive ? (
    <ShareNextArchiveButton sharing={sharing} />
  ) : (
    <Button title={t('done')} onPress={onClose} />
  );

  return (
    <Sheet
      title={t('severalFiles', {fileCount: files.length})}
      subtitle={t('severalFilesHint')}
      footer={footer}
      onClose={onClose}>
      <ArchiveList sharing={sharing} />
    </Sheet>
  );
}
