import {getTemplateName} from '@sokuten/core';
import {useContext, useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {Blackboard} from '../../../components/Blackboard.js';
import {Notice} from '../../../components/Notice.js';
import {StationItemsNotice} from '../../../components/StationItemsNotice.js';
import {Text} from '../../../components/Text.js';
import {Touchable} from '../../../components/Touchable.js';
import {useBlackboard} from '../../../hooks/useBlackboard.js';
import {createStyles, SIZES, SPACING} from '../../../theme/index.js';
import {DraftPointContext} from '../table/DraftPointContext.js';

const BOARD_WIDTH_FRACTION = 0.42;

/** The station's blackboard as the photo will show it, with the value being typed. */
export function StationBoard({workTypeId, station, onOpenEditor}) {
  const {t, i18n} = useTranslation('measurements');
  const styles = useStyles();
  const width =
    Math.min(useWindowDimensions().width, SIZES.maxContentWidth) *
    BOARD_WIDTH_FRACTION;
  // Deferred, so that a key shows its digit before the board is laid out again.
  const draftPoint = useDeferredValue(useContext(DraftPointContext));
  const {
    displayList,
    snapshot,
    template,
    hasFontFailed,
    isCustomTemplateLocked,
    reloadFont,
  } = useBlackboard({workTypeId, stationLabel: station.label, draftPoint});

  return (
    <View style={styles.container}>
      <StationItemsNotice
        workTypeId={workTypeId}
        template={template}
        shownCount={snapshot.rows.length}
        itemCount={station.entries.length}
      />
      <Touchable
        label={t('sheet.blackboard')}
        style={styles.row}
        onPress={onOpenEditor}>
        {displayList ? (
          <Blackboard displayList={displayList} width={width} />
        ) : (
          <View style={[styles.placeholder, {width}]} />
        )}
        <View style={styles.texts}>
          <Text isBold size="caption" color="textMuted" style={styles.label}>
            {t('station.blackboard')}
          </Text>
          <Text isBold>{getTemplateName(template, i18n.language)}</Text>
          <Text isBold color="link">
            {t('station.change')}
          </Text>
        </View>
      </Touchable>
      {isCustomTemplateLocked && (
        <Notice tone="warning" message={t('blackboards:lockedNotice')} />
      )}
      {hasFontFailed && (
        <Notice
          tone="danger"
          message={t('blackboards:errors.blackboardFontFailed')}
          action={{title: t('retry'), onPress: reloadFont}}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
  placeholder: {aspectRatio: 4 / 3, backgroundColor: colors.board},
  texts: {flex: 1, gap: SPACING.xs},
  label: {letterSpacing: 1, textTransform: 'uppercase'},
}));
