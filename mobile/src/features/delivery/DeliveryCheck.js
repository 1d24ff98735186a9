import {useNavigation} from '@react-navigation/native';
import {
  DELIVERY_MEDIA,
  filterDeliverableEntries,
  listDeliveryEntries,
} from '@sokuten/core';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {Button} from '../../components/Button.js';
import {Notice} from '../../components/Notice.js';
import {ProgressDialog} from '../../components/ProgressDialog.js';
import {Screen} from '../../components/Screen.js';
import {useTask} from '../../hooks/useTask.js';
import {writeDeliveryPackage} from '../../store/delivery/writeDeliveryPackage.js';
import {projectUpdated} from '../../store/projects/projectsSlice.js';
import {SPACING} from '../../theme/index.js';
import {CheckRow} from './CheckRow.js';
import {CheckSummary} from './CheckSummary.js';
import {listCheckRows} from './listCheckRows.js';
import {MediumChoice} from './MediumChoice.js';
import {ReplacementSheet} from './ReplacementSheet.js';

/** Lists what the client would reject in verified `projectData`, and exports the rest. */
export function DeliveryCheck({header, projectData, onExported}) {
  const {t} = useTranslation('delivery');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const task = useTask({hasInlineError: true});
  const [acceptedProblems, setAcceptedProblems] = useState([]);
  const [expandedProblems, setExpandedProblems] = useState([]);
  const [capacityByteCount, setCapacityByteCount] = useState(
    DELIVERY_MEDIA[0].capacityByteCount,
  );
  const [editedReplacement, setEditedReplacement] = useState(null);

  const {id: projectId, deliveryReplacements} = projectData.project;
  const entries = useMemo(
    () => listDeliveryEntries(projectData),
    [projectData],
  );
  const includedEntries = useMemo(
    () => filterDeliverableEntries(entries, acceptedProblems),
    [entries, acceptedProblems],
  );
  const rows = useMemo(
    () =>
      listCheckRows({
        entries,
        includedEntries,
        replacements: deliveryReplacements ?? {},
        expandedProblems,
      }),
    [entries, includedEntries, deliveryReplacements, expandedProblems],
  );

  const actions = {
    isAccepted: problem => acceptedProblems.includes(problem),
    setAccepted(problem, isAccepted) {
      const otherProblems = acceptedProblems.filter(other => other !== problem);
      setAcceptedProblems(
        isAccepted ? [...otherProblems, problem] : otherProblems,
      );
    },
    expandProblem: problem =>
      setExpandedProblems([...expandedProblems, problem]),
    openPhoto: photo =>
      navigation.navigate('PhotoDetail', {
        projectId,
        photoId: photo.id,
        filter: 'attention',
      }),
    editReplacement: setEditedReplacement,
  };

  function saveReplacement(replacement) {
    const changes = {
      deliveryReplacements: {
        ...deliveryReplacements,
        [editedReplacement.character]: replacement,
      },
    };
    dispatch(projectUpdated({id: projectId, changes}));
    setEditedReplacement(null);
  }

  async function exportPackage({onProgress, signal}) {
    const options = {projectId, entries: includedEntries, capacityByteCount};
    onExported(
      await dispatch(writeDeliveryPackage({...options, onProgress, signal})),
    );
  }

  const footer = (
    <>
      {task.error && <Notice tone="danger" message={task.errorText} />}
      <Button
        icon={task.error ? 'refresh' : 'disc-outline'}
        title={t('export', {count: includedEntries.length})}
        isDisabled={includedEntries.length === 0}
        onPress={() => task.run(exportPackage)}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <FlatList
        data={rows}
        renderItem={({item: row}) => <CheckRow row={row} actions={actions} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <CheckSummary entries={entries} includedEntries={includedEntries} />
        }
        ListFooterComponent={
          <View style={styles.listFooter}>
            <MediumChoice
              capacityByteCount={capacityByteCount}
              onChange={setCapacityByteCount}
            />
            <Notice
              title={t('standard.title')}
              message={t('standard.message')}
            />
          </View>
        }
      />
      {editedReplacement && (
        <ReplacementSheet
          {...editedReplacement}
          onSave={saveReplacement}
          onClose={() => setEditedReplacement(null)}
        />
      )}
      {task.isRunning && (
        <ProgressDialog
          title={t('progress')}
          message={t('exports:progress.keepOpen')}
          progress={task.progress}
          onCancel={task.cancel}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {padding: SPACING.lg, paddingTop: SPACING.xs},
  listFooter: {gap: SPACING.lg, marginTop: SPACING.md},
});
