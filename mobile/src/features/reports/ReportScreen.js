import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {BoardIllustration} from '../../components/BoardIllustration.js';
import {Button} from '../../components/Button.js';
import {ProjectHeader} from '../../components/ProjectHeader.js';
import {Screen} from '../../components/Screen.js';
import {StateView} from '../../components/StateView.js';
import {
  selectProject,
  selectProjectSections,
} from '../../store/projects/projectSelectors.js';
import {ReportForm} from './ReportForm.js';

/** An item without points has no form. */
function listReportEntries(sections) {
  return sections.flatMap(({workType, items}) =>
    items
      .filter(item => item.points.length > 0)
      .map(item => ({workType, item})),
  );
}

function findLastMeasuredEntry(entries) {
  const getEntryTime = ({item}) =>
    item.lastEntry ? Date.parse(item.lastEntry.enteredAt) : 0;
  return entries.reduce((latest, entry) =>
    getEntryTime(entry) > getEntryTime(latest) ? entry : latest,
  );
}

/** Shows the form of the route's `itemId`, or else of the item that was measured last. */
export function ReportScreen({navigation, route}) {
  const {projectId, itemId} = route.params;
  const {t} = useTranslation('reports');
  const project = useSelector(state => selectProject(state, projectId));
  const sections = useSelector(state =>
    selectProjectSections(state, projectId),
  );
  const entries = useMemo(() => listReportEntries(sections), [sections]);

  if (entries.length === 0) {
    return (
      <Screen
        isScrollable
        header={<ProjectHeader projectId={projectId} />}
        footer={
          <Button
            title={t('startMeasuring')}
            onPress={() => navigation.navigate('Measure')}
          />
        }>
        <StateView
          illustration={<BoardIllustration subject="chart" />}
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      </Screen>
    );
  }

  const currentEntry =
    entries.find(({item}) => item.id === itemId) ??
    findLastMeasuredEntry(entries);
  return (
    <ReportForm
      project={project}
      entries={entries}
      currentEntry={currentEntry}
      onChangeItem={id => navigation.setParams({itemId: id})}
    />
  );
}
