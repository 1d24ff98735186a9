import {useTranslation} from 'react-i18next';

import {useArchiveSharing} from '../hooks/useArchiveSharing.js';
import {ArchiveList} from './ArchiveList.js';
import {Button} from './Button.js';
import {Screen} from './Screen.js';
import {ShareNextArchiveButton} from './ShareNextArchiveButton.js';
import {StateView} from './StateView.js';

/** The whole screen after an export: its `files`, to be shared one by one. */
export function ExportedFilesView({
  header,
  files,
  mimeType,
  title,
  message,
  children,
  onDone,
}) {
  const {t} = useTranslation();
  const sharing = useArchiveSharing(files, mimeType);
  const footer = sharing.nextArchive ? (
    <ShareNextArchiveButton sharing={sharing} />
  ) : (
    <Button title={t('done')} onPress={() => onDone()} />
  );
  return (
    <Screen isScrollable header={header} footer={footer}>
      <StateView
        tone="success"
        icon="checkmark"
        title={title}
        message={message}
      />
      {children}
      <ArchiveList sharing={sharing} />
    </Screen>
  );
}
