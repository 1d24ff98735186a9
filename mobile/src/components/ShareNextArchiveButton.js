import {useTranslation} from 'react-i18next';

import {Button} from './Button.js';

/** The main action while `sharing`, from `useArchiveSharing`, has a `nextArchive`. */
export function ShareNextArchiveButton({sharing}) {
  const {t} = useTranslation('exports');
  const {archives, nextArchive, shareArchive} = sharing;
  const title =
    archives.length === 1
      ? t('archives.share')
      : t('archives.sharePart', {
          partNumber: archives.indexOf(nextArchive) + 1,
          partCount: archives.length,
        });
  return (
    <Button
      icon="share-outline"
      title={title}
      onPress={() => shareArchive(nextArchive)}
    />
  );
}
