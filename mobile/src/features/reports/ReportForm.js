import {useNavigation} from '@react-navigation/native';
import {buildItemReport} from '@sokuten/core';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button.js';
import {ButtonRow} from '../../components/ButtonRow.js';
import {ProgressDialog} from '../../components/ProgressDialog.js';
import {ProjectHeader} from '../../components/ProjectHeader.js';
import {Screen} from '../../components/Screen.js';
import {ItemPicker} from './ItemPicker.js';
import {listReportScopes} from './listReportScopes.js';
import {ReportDetails} from './ReportDetails.js';
import {ReportFilesSheet} from './ReportFilesSheet.js';
import {ReportSummary} from './ReportSummary.js';
import {ReportTable} from './ReportTable.js';
import {useReportOutput} from './useReportOutput.js';

/** The form of `currentEntry`, one of `entries`, the project's `[{workType, item}]` that have points. */
export function ReportForm({project, entries, currentEntry, onChangeItem}) {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const report = useMemo(() => buildItemReport(currentEntry), [currentEntry]);
  const scopes = listReportScopes({project, entries, currentEntry});
  const {shareReport, printItem, writeTask, splitReport, closeSplitReport} =
    useReportOutput({project, scopes});

  return (
    <Screen
      header={
        <ProjectHeader
          projectId={project.id}
          action={{
            icon: 'print-outline',
            label: t('print'),
            onPress: printItem,
          }}
        />
      }
      footer={
        <ButtonRow>
          <Button
            icon="document-text-outline"
            title={t('share.pdf')}
            onPress={() => shareReport('pdf')}
          />
          <Button
            variant="secondary"
            icon="grid-outline"
            title={t('share.excel')}
            onPress={() => shareReport('excel')}
          />
        </ButtonRow>
      }>
      <ItemPicker
        entries={entries}
        currentEntry={currentEntry}
        onChange={onChangeItem}
      />
      <ReportTable
        key={report.item.id}
        report={report}
        header={<ReportSummary report={report} />}
        footer={
          <ReportDetails
            report={report}
            measurerName={project.measurerName}
            onEditMeasurer={() =>
              navigation.navigate('ProjectForm', {projectId: project.id})
            }
          />
        }
        onPressPoint={point =>
          navigation.navigate('Sheet', {
            itemId: point.itemId,
            pointId: point.id,
          })
        }
      />
      {writeTask.isRunning && (
        <ProgressDialog
          title={t('writing')}
          progress={
            writeTask.progress?.totalCount > 1 ? writeTask.progress : null
          }
          onCancel={writeTask.cancel}
        />
      )}
      {splitReport && (
        <ReportFilesSheet {...splitReport} onClose={closeSplitReport} />
      )}
    </Screen>
  );
}
