import {useNavigation} from '@react-navigation/native';
import {
  DELIVERY_MEDIA,
  filterDeliverableEntries,
  listDeliveryEntries,
} from '@sokuten/core';
import {memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {Button} from '../../components/Button.js';
import {ChipGroup} from '../../components/ChipGroup.js';
import {Notice} from '../../components/Notice.js';
import {ProgressDialog} from '../../components/ProgressDialog.js';
import {Screen} from '../../components/Screen.js';
import {SectionLabel} from '../../components/SectionLabel.js';
import {StatTiles} from '../../components/StatTiles.js';
import {Text} from '../../components/Text.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {useTask} from '../../hooks/useTask.js';
import {writeDeliveryPackage} from '../../store/delivery/writeDeliveryPackage.js';
import {projectUpdated} from '../../store/projects/projectsSlice.js';
import {SPACING} from '../../theme/index.js';
import {CheckRow} from './CheckRow.js';
import {listCheckRows} from './listCheckRows.js';
import {ReplacementSheet} from './ReplacementSheet.js';

const CheckSummary = memo(function CheckSummary({entries, includedEntries}) {
  const {t} = useTranslation('delivery');
  const countIncluded = isCounted => includedEntries.filter(isCounted).length;
  const leftOutCount = entries.length - includedEntries.length;
  const truncatedCount = countIncluded(entry => entry.isTruncated);
  return (
    <View style={styles.summary}>
      <StatTiles
        tiles={[
          {title: t('summary.included'), value: includedEntries.length},
          {
            title: t('summary.leftOut'),
            value: leftOutCount,
            color: leftOutCount > 0 ? 'warning' : 'text',
          },
          {
            title: t('summary.representative'),
            value: countIncluded(entry => entry.photo.isRepresentative),
          },
        ]}
      />
      {entries.every(entry => entry.problems.length === 0) && (
        <Notice
          tone="success"
          title={t('passed.title')}
          message={t('passed.message')}
        />
      )}
      {truncatedCount > 0 && (
        <Notice
          title={t('truncated.title', {count: truncatedCount})}
          message={t('truncated.message')}
        />
      )}
    </View>
  );
});

function MediumChoice({capacityByteCount, onChange}) {
  const {t} = useTranslation('delivery');
  const {formatByteCount} = useFormatters();
  const options = DELIVERY_MEDIA.map(medium => ({
    value: medium.capacityByteCount,
    title: `${t(`media.${medium.id}`)} · ${formatByteCount(medium.capacityByteCount)}`,
  }));
  return (
    <View style={styles.media}>
      <SectionLabel title={t('media.title')} />
      <ChipGroup
        label={t('media.title')}
        options={options}
        value={capacityByteCount}
        onChange={onChange}
      />
      <Text size="small" color="textMuted" style={styles.hint}>
        {t('media.hint')}
      </Text>
      <Notice
        title={t('standard.title')}
        message={t('standard.message')}
        style={styles.standard}
      />
    </View>
  );
}

/** Lists what the client would reject in verified `projectData`, and exports the rest. */
export function DeliveryCheck({header, projectData, onExported}) {
  const {t} = useTranslation('delivery');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const task = useTask({hasInlineError: true});
  const [acceptedProblems, setAcceptedProblems] = useState([]);
  const [unfoldedProblems, setUnfoldedProblems] = useState([]);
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
        unfoldedProblems,
      }),
    [entries, includedEntries, deliveryReplacements, unfoldedProblems],
  );

  const actions = {
    isAccepted: problem => acceptedProblems.includes(problem),
    setAccepted(problem, isAccepted) {
      const otherProblems = acceptedProblems.filter(other => other !== problem);
      setAcceptedProblems(
        isAccepted ? [...otherProblems, problem] : otherProblems,
      );
    },
    unfoldProblem: problem =>
      setUnfoldedProblems([...unfoldedProblems, problem]),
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
      {task.error && <Notice tone="danger" title={task.errorText} />}
      <Button
        icon="disc-outline"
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
          <MediumChoice
            capacityByteCount={capacityByteCount}
            onChange={setCapacityByteCount}
          />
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
  summary: {gap: SPACING.md},
  media: {marginTop: SPACING.md},
  hint: {paddingHorizontal: SPACING.xs},
  standard: {marginTop: SPACING.lg},
});
