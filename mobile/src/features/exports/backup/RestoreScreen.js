import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet, View} from 'react-native';

import {Button} from '../../../components/Button.js';
import {ButtonRow} from '../../../components/ButtonRow.js';
import {CardSegment} from '../../../components/CardSegment.js';
import {Header} from '../../../components/Header.js';
import {Notice} from '../../../components/Notice.js';
import {Screen} from '../../../components/Screen.js';
import {StateView} from '../../../components/StateView.js';
import {useErrorHandler} from '../../../hooks/useErrorHandler.js';
import {SPACING} from '../../../theme/index.js';
import {PackageProgressDialog} from '../PackageProgressDialog.js';
import {DifferenceRow} from './DifferenceRow.js';
import {RestoreSummary} from './RestoreSummary.js';
import {useRestore} from './useRestore.js';

function FailureNotices({failures}) {
  const {t} = useTranslation('exports');
  const {getErrorText} = useErrorHandler();
  return (
    <View style={styles.failures}>
      {failures.map(({file, error}) => (
        <Notice
          key={file.uri}
          tone="danger"
          title={t('restore.failedFile', {fileName: file.name})}
          message={getErrorText(error)}
        />
      ))}
    </View>
  );
}

function renderDifference({item, index, section}) {
  return (
    <CardSegment
      isFirst={index === 0}
      isLast={index === section.data.length - 1}>
      <DifferenceRow difference={item} />
    </CardSegment>
  );
}

export function RestoreScreen({navigation}) {
  const {t} = useTranslation('exports');
  const {task, summaries, failures, chooseFiles} = useRestore();
  const hasRestored = summaries.length > 0;
  const isComplete =
    hasRestored &&
    summaries.every(summary => summary.missingPartNumbers.length === 0);

  function openProject() {
    navigation.replace('Project', {projectId: summaries.at(-1).projectId});
  }

  const footer = (
    <ButtonRow>
      <Button
        variant={isComplete ? 'secondary' : 'primary'}
        title={t(hasRestored ? 'restore.chooseMore' : 'restore.choose')}
        onPress={chooseFiles}
      />
      {hasRestored && (
        <Button
          variant={isComplete ? 'primary' : 'secondary'}
          title={t('restore.open')}
          onPress={openProject}
        />
      )}
    </ButtonRow>
  );
  return (
    <Screen header={<Header title={t('restore.title')} />} footer={footer}>
      <SectionList
        sections={summaries.map(summary => ({
          key: summary.projectId,
          summary,
          data: summary.differences,
        }))}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<FailureNotices failures={failures} />}
        ListEmptyComponent={
          <StateView
            icon="archive-outline"
            title={t('restore.introTitle')}
            message={t('restore.introMessage')}
          />
        }
        renderSectionHeader={({section}) => (
          <RestoreSummary summary={section.summary} />
        )}
        renderItem={renderDifference}
      />
      <PackageProgressDialog task={task} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  failures: {gap: SPACING.sm},
});
