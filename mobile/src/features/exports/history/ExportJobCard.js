import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Badge} from '../../../components/Badge.js';
import {Button} from '../../../components/Button.js';
import {Card} from '../../../components/Card.js';
import {IconCircle} from '../../../components/IconCircle.js';
import {Text} from '../../../components/Text.js';
import {useErrorHandler} from '../../../hooks/useErrorHandler.js';
import {useFormatters} from '../../../hooks/useFormatters.js';
import {SPACING} from '../../../theme/index.js';

const ICONS_BY_JOB_TYPE = {
  csv: 'document-text-outline',
  office: 'cloud-upload-outline',
  share: 'archive-outline',
};
const TONES_BY_STATUS = {
  pending: 'info',
  done: 'success',
  failed: 'danger',
  canceled: 'neutral',
};

export function ExportJobCard({job, onRetry}) {
  const {t} = useTranslation('exports');
  const {getErrorText} = useErrorHandler();
  const {formatDateTime} = useFormatters();

  const jobType = job.kind === 'csv' ? 'csv' : job.destination;
  const status = job.error?.code === 'canceled' ? 'canceled' : job.status;
  const title = t(`history.${jobType}`);
  const contentText =
    job.kind === 'csv'
      ? t('rowCount', {count: job.rowCount})
      : `${t('photoCount', {count: job.photoCount})} · ${t('pointCount', {count: job.rowCount})}`;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconCircle icon={ICONS_BY_JOB_TYPE[jobType]} />
        <View style={styles.fill}>
          <View style={styles.row}>
            <Text isBold style={styles.fill}>
              {title}
            </Text>
            <Badge
              tone={TONES_BY_STATUS[status]}
              title={t(`history.${status}`)}
            />
          </View>
          <Text size="small" color="textSecondary">
            {contentText}
          </Text>
          <Text size="small" color="textMuted">
            {formatDateTime(job.createdAt)}
          </Text>
        </View>
      </View>
      {status === 'failed' && (
        <Text size="small" color="textSecondary">
          {getErrorText(job.error)}
        </Text>
      )}
      {job.status === 'failed' && (
        <Button
          variant="secondary"
          icon="refresh"
          title={t('retry')}
          label={t('history.retryJob', {title})}
          onPress={onRetry}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md, padding: SPACING.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  fill: {flex: 1},
});
