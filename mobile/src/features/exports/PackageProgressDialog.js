import {useTranslation} from 'react-i18next';

import {ProgressDialog} from '../../components/ProgressDialog.js';
import {useFormatters} from '../../hooks/useFormatters.js';

const BYTE_COUNT_STAGES = ['uploading', 'confirming'];

/** Shown while `task` runs. Its progress is `{stage, completedCount, totalCount, partNumber?, partCount?}`. */
export function PackageProgressDialog({task: {isRunning, progress, cancel}}) {
  const {t} = useTranslation('exports');
  const {formatByteCount} = useFormatters();
  if (!isRunning) {
    return null;
  }

  const stage = progress?.stage ?? 'preparing';
  const formatCount = BYTE_COUNT_STAGES.includes(stage)
    ? formatByteCount
    : String;
  const progressText =
    progress &&
    t('progressCount', {
      completedCount: formatCount(progress.completedCount),
      totalCount: formatCount(progress.totalCount),
    });
  const message =
    progress?.partCount > 1
      ? t('progress.keepOpenForPart', progress)
      : t('progress.keepOpen');
  return (
    <ProgressDialog
      title={t(`progress.${stage}`)}
      message={message}
      progress={progress}
      progressText={progressText}
      onCancel={cancel}
    />
  );
}
