import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {ChoiceRow} from '../../../components/ChoiceRow.js';
import {ListCard} from '../../../components/ListCard.js';
import {Screen} from '../../../components/Screen.js';
import {StartMeasuringScreen} from '../../../components/StartMeasuringScreen.js';
import {countPoints} from '../../../store/archives/packageContents.js';
import {formatCsvFileName} from '../../../store/exportJobs/shareCsv.js';
import {
  selectProject,
  selectProjectSections,
} from '../../../store/projects/projectSelectors.js';
import {SPACING} from '../../../theme/index.js';
import {useExportRunner} from '../useExportRunner.js';
import {CsvFooter} from './CsvFooter.js';
import {ItemChecklist} from './ItemChecklist.js';
import {ProjectSwitcher} from './ProjectSwitcher.js';

function listExportableSections(projectSections) {
  return projectSections
    .map(({workType, items}) => ({
      key: workType.id,
      workType,
      data: items.filter(item => item.points.length > 0),
    }))
    .filter(section => section.data.length > 0);
}

export function CsvPanel({projectId, header}) {
  const {t} = useTranslation('exports');
  const project = useSelector(state => selectProject(state, projectId));
  const projectSections = useSelector(state =>
    selectProjectSections(state, projectId),
  );
  const {task, startJob} = useExportRunner();
  // Exclusions are stored, so that an item that is added later starts out selected.
  const [excludedIds, setExcludedIds] = useState(new Set());

  const sections = listExportableSections(projectSections);
  const items = sections.flatMap(section => section.data);
  const isSelected = item => !excludedIds.has(item.id);
  const selectedItems = items.filter(isSelected);
  const areAllSelected = selectedItems.length === items.length;

  function changeSelection(changedItems, shouldSelect) {
    const ids = new Set(excludedIds);
    for (const {id} of changedItems) {
      if (shouldSelect) {
        ids.delete(id);
      } else {
        ids.add(id);
      }
    }
    setExcludedIds(ids);
  }

  function exportCsv() {
    const selectedIds = selectedItems.map(item => item.id);
    startJob({projectId, kind: 'csv', destination: 'share', selectedIds});
  }

  if (items.length === 0) {
    return (
      <StartMeasuringScreen
        header={header}
        projectId={projectId}
        icon="document-text-outline"
        title={t('csv.emptyTitle')}
        message={t('csv.emptyMessage')}
      />
    );
  }

  const footer = (
    <CsvFooter
      fileName={formatCsvFileName(project)}
      rowCount={countPoints({items: selectedItems})}
      isBusy={task.isRunning}
      onExport={exportCsv}
    />
  );
  const projectRow = (
    <ListCard style={styles.projectCard}>
      <View style={styles.projectRow}>
        <ChoiceRow
          isBold
          title={t('csv.wholeProject')}
          isChecked={areAllSelected}
          style={styles.fill}
          onPress={() => changeSelection(items, !areAllSelected)}
        />
        <ProjectSwitcher projectId={projectId} />
      </View>
    </ListCard>
  );
  return (
    <Screen header={header} footer={footer}>
      <ItemChecklist
        header={projectRow}
        sections={sections}
        isSelected={isSelected}
        onChange={changeSelection}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  projectCard: {marginTop: SPACING.md, paddingRight: SPACING.sm},
  projectRow: {flexDirection: 'row', alignItems: 'center'},
  fill: {flex: 1},
});
