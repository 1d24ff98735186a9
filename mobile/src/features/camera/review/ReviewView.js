import {BOARD_CORNERS, findNearestCorner} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {Chip} from '../../../components/Chip.js';
import {Notice} from '../../../components/Notice.js';
import {PhotoFrame} from '../../../components/PhotoFrame.js';
import {selectDraftTarget} from '../../../store/photoDrafts/draftSelectors.js';
import {SIZES, SPACING} from '../../../theme/index.js';
import {DraftDetails} from './DraftDetails.js';
import {DraftImage} from './DraftImage.js';
import {ReviewActions} from './ReviewActions.js';

// On a tablet the details stay next to their buttons, and the photo takes the rest.
const SIDE_PANEL_LIMITS = {minWidth: 250, maxWidth: 340, maxHeight: 480};

function isBoardAtTopRight({board}) {
  return (
    board !== null &&
    findNearestCorner(board.placement) === BOARD_CORNERS.topRight
  );
}

function RecoveredNotice({draft}) {
  const {t} = useTranslation('camera');
  const pointId = useSelector(state => selectDraftTarget(state, draft).pointId);
  const isPointDeleted = pointId === null && draft.snapshot.pointLabel !== null;
  return (
    <Notice
      tone="warning"
      message={t(isPointDeleted ? 'review.pointDeleted' : 'review.recovered')}
    />
  );
}

/** The photo as it will be saved, with Save and Retake. */
export function ReviewView({camera}) {
  const {t} = useTranslation('camera');
  const {draft, errorText, isRecovered, isSaving, rotatePhoto} = camera.review;
  const isLandscape = camera.orientation === 'landscape';

  return (
    <View style={[styles.layout, isLandscape && styles.landscapeLayout]}>
      <PhotoFrame orientation={draft.orientation}>
        {frame => (
          <>
            <DraftImage draft={draft} frame={frame} />
            <Chip
              icon="refresh"
              title={t('review.rotate')}
              isDisabled={isSaving}
              style={[
                styles.rotateButton,
                !isBoardAtTopRight(draft) && styles.rightAligned,
              ]}
              onPress={rotatePhoto}
            />
          </>
        )}
      </PhotoFrame>
      <View
        style={[
          styles.panel,
          isLandscape ? styles.sidePanel : styles.bottomPanel,
        ]}>
        <ScrollView contentContainerStyle={styles.details}>
          {errorText && (
            <Notice
              tone="danger"
              title={t('review.notSaved')}
              message={errorText}
            />
          )}
          {isRecovered && !errorText && <RecoveredNotice draft={draft} />}
          <DraftDetails camera={camera} />
        </ScrollView>
        <ReviewActions camera={camera} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: {flex: 1},
  landscapeLayout: {flexDirection: 'row'},
  rotateButton: {
    alignSelf: 'flex-start',
    marginHorizontal: SPACING.sm,
    marginTop: SPACING.xs,
  },
  rightAligned: {alignSelf: 'flex-end'},
  panel: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  sidePanel: {
    width: '38%',
    height: '100%',
    alignSelf: 'center',
    ...SIDE_PANEL_LIMITS,
  },
  bottomPanel: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    maxHeight: '55%',
    alignSelf: 'center',
  },
  details: {gap: SPACING.sm},
});
