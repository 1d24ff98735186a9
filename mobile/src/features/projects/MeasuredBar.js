import {useTranslation} from 'react-i18next';

import {ProgressBar} from '../../components/ProgressBar.js';

/** The passed, failed and measured but unjudged shares of `progress.pointCount`. */
export function MeasuredBar({progress}) {
  const {t} = useTranslation('projects');
  const {pointCount, measuredCount, passedCount, failedCount} = progress;
  return (
    <ProgressBar
      label={t('measuredCount', {measuredCount, count: pointCount})}
      totalCount={pointCount}
      segments={[
        {count: passedCount, color: 'success'},
        {count: failedCount, color: 'danger'},
        {count: measuredCount - passedCount - failedCount, color: 'textMuted'},
      ]}
    />
  );
}
