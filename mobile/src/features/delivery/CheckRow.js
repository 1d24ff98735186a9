import {ACCEPTABLE_DELIVERY_PROBLEMS} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Badge} from '../../components/Badge.js';
import {Button} from '../../components/Button.js';
import {CardSegment} from '../../components/CardSegment.js';
import {ListRow} from '../../components/ListRow.js';
import {PhotoThumbnail} from '../../components/PhotoThumbnail.js';
import {SwitchRow} from '../../components/SwitchRow.js';
import {Text} from '../../components/Text.js';
import {useRetake} from '../../hooks/useRetake.js';
import {SIZES, SPACING} from '../../theme/index.js';

function ActionText({title}) {
  return (
    <Text isBold size="small" color="link">
      {title}
    </Text>
  );
}

function ProblemHeading({row, actions}) {
  const {t} = useTranslation('delivery');
  const {problem, acceptedCount, excludedCount, canAccept} = row;
  const title = t(`problems.${problem}.title`);
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.titleLine}>
          <Text role="heading" isBold size="large" style={styles.title}>
            {title}
          </Text>
          <View style={styles.badges}>
            {acceptedCount > 0 && (
              <Badge
                tone="info"
                title={t('acceptedCount', {count: acceptedCount})}
              />
            )}
            {excludedCount > 0 && (
              <Badge
                tone="warning"
                title={t('excludedCount', {count: excludedCount})}
              />
            )}
          </View>
        </View>
        <Text size="small" color="textSecondary">
          {t(`problems.${problem}.message`)}
        </Text>
      </View>
      {canAccept && (
        <SwitchRow
          title={t('accept')}
          label={`${title}: ${t('accept')}`}
          subtitle={t('acceptHint')}
          isOn={actions.isAccepted(problem)}
          style={styles.switchRow}
          onChange={isOn => actions.setAccepted(problem, isOn)}
        />
      )}
    </>
  );
}

function PhotoRow({row: {problem, photo, hasSubstitute}, actions}) {
  const {t} = useTranslation('delivery');
  const retakePhoto = useRetake();
  const {workTypeName, pointLabel, rows} = photo.blackboardSnapshot;
  const title = `${pointLabel ?? t('ledger:overview')} · ${rows.map(row => row.itemName).join(', ')}`;
  const needsRetake =
    ACCEPTABLE_DELIVERY_PROBLEMS.includes(problem) && !hasSubstitute;
  const actionTitle = t(needsRetake ? 'retake' : 'open');
  return (
    <ListRow
      label={`${actionTitle}: ${title}`}
      leading={<PhotoThumbnail photo={photo} />}
      title={title}
      subtitle={hasSubstitute ? t('hasSubstitute') : workTypeName}
      trailing={<ActionText title={actionTitle} />}
      onPress={() =>
        needsRetake ? retakePhoto(photo) : actions.openPhoto(photo)
      }
    />
  );
}

function ExpandRow({row: {problem, photoCount}, actions}) {
  const {t} = useTranslation('delivery');
  return (
    <Button
      variant="link"
      title={t('showAll', {photoCount})}
      onPress={() => actions.expandProblem(problem)}
    />
  );
}

function CharacterRow({row: {summary}, actions}) {
  const {t} = useTranslation('delivery');
  const {character, fieldName, text, photoCount, suggestion} = summary;
  return (
    <ListRow
      label={t('replacement.title', {character})}
      leading={
        <Text
          isBold
          size="headline"
          color="warning"
          align="center"
          style={styles.character}>
          {character}
        </Text>
      }
      title={text}
      subtitle={`${t(`fields.${fieldName}`)} · ${t('photoCount', {count: photoCount})}`}
      trailing={<ActionText title={t('replacement.action')} />}
      onPress={() =>
        actions.editReplacement({character, replacement: suggestion ?? ''})
      }
    />
  );
}

function ReplacementRow({row: {character, replacement}, actions}) {
  const {t} = useTranslation('delivery');
  return (
    <ListRow
      icon="swap-horizontal"
      title={t(
        replacement === '' ? 'replacement.dropped' : 'replacement.inUse',
        {character, replacement},
      )}
      trailing={<ActionText title={t('replacement.change')} />}
      onPress={() => actions.editReplacement({character, replacement})}
    />
  );
}

const ROW_COMPONENTS = {
  problem: ProblemHeading,
  photo: PhotoRow,
  expand: ExpandRow,
  character: CharacterRow,
  replacement: ReplacementRow,
};

/** One row of `listCheckRows`. */
export function CheckRow({row, actions}) {
  const Row = ROW_COMPONENTS[row.type];
  return (
    <CardSegment
      isFirst={row.isFirst}
      isLast={row.isLast}
      style={row.isFirst && styles.card}>
      <Row row={row} actions={actions} />
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  card: {marginTop: SPACING.md},
  heading: {gap: SPACING.xs, paddingVertical: SPACING.md},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  title: {flexShrink: 1},
  badges: {flexDirection: 'row', gap: SPACING.xs},
  switchRow: {paddingTop: 0},
  character: {minWidth: SIZES.chip},
});
