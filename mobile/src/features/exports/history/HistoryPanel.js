import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {Screen} from '../../../components/Screen.js';
import {StateView} from '../../../components/StateView.js';
import {selectExportJobs} from '../../../store/exportJobs/exportJobsSlice.js';
import {SPACING} from '../../../theme/index.js';
import {TransferDialogs} from '../transfer/TransferDialogs.js';
import {useExportRunner} from '../useExportRunner.js';
import {ExportJobCard} from './ExportJobCard.js';

export function HistoryPanel({projectId, header}) {
  const {t} = useTranslation('exports');
  const jobs = useSelector(state => selectExportJobs(state, projectId));
  const runner = useExportRunner();
  return (
    <Screen header={header}>
      <FlatList
        data={jobs}
        keyExtractor={job => job.id}
        contentContainerStyle={styles.content}
        renderItem={({item: job}) => (
          <ExportJobCard job={job} onRetry={() => runner.retryJob(job)} />
        )}
        ListEmptyComponent={
          <StateView
            icon="time-outline"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
      />
      <TransferDialogs runner={runner} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
