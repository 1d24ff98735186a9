import {useTranslation} from 'react-i18next';

import {useFormatters} from '../hooks/useFormatters.js';
import {Icon} from './Icon.js';
import {ListCard} from './ListCard.js';
import {ListRow} from './ListRow.js';

const MAX_NAME_LENGTH = 60;
const NAME_PREFIX_LENGTH = 12;
const NAME_SUFFIX_LENGTH = ' backup 2027-01-08 (1-3).zip'.length;

/** Omits the middle, since the part number is at the end. Android's `ellipsizeMode` does so only on one line. */
function abbreviateFileName(fileName) {
  const characters = [...fileName];
  if (characters.length <= MAX_NAME_LENGTH) {
    return fileName;
  }
  const prefix = characters.slice(0, NAME_PREFIX_LENGTH).join('');
  const suffix = characters.slice(-NAME_SUFFIX_LENGTH).join('');
  return `${prefix}…${suffix}`;
}

/**
 * Finished files, each of which opens the share sheet. `sharing` comes from
 * `useArchiveSharing`. An archive's `summary` replaces its photo count and size.
 */
export function ArchiveList({sharing: {archives, isShared, shareArchive}}) {
  const {t} = useTranslation('exports');
  const {formatByteCount} = useFormatters();

  function formatSummary({photoCount, byteCount}) {
    return `${t('photoCount', {count: photoCount})} · ${formatByteCount(byteCount)}`;
  }

  function renderArchive(archive) {
    const wasShared = isShared(archive);
    const summary = archive.summary ?? formatSummary(archive);
    return (
      <ListRow
        key={archive.uri}
        label={t('archives.shareFile', {fileName: archive.fileName})}
        icon={wasShared ? 'checkmark-circle' : 'document-outline'}
        iconColor={wasShared ? 'success' : 'link'}
        title={abbreviateFileName(archive.fileName)}
        subtitle={wasShared ? `${summary} · ${t('archives.shared')}` : summary}
        trailing={<Icon name="share-outline" size="large" color="link" />}
        onPress={() => shareArchive(archive)}
      />
    );
  }

  return <ListCard>{archives.map(renderArchive)}</ListCard>;
}
