import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {IconButton} from '../../../components/IconButton.js';
import {Notice} from '../../../components/Notice.js';
import {PhotoFrame} from '../../../components/PhotoFrame.js';
import {SIZES, SPACING} from '../../../theme/index.js';
import {DraftDetails} from './DraftDetails.js';
import {DraftImage} from './DraftImage.js';
import {ReviewActions} from './ReviewActions.js';

const MIN_SIDE_PANEL_WIDTH = 250;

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
            <IconButton
              isFilled
              icon="refresh"
              label={t('review.rotate')}
              isDisabled={isSaving}
              style={styles.rotateButton}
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
          {isRecovered && !errorText && (
            <Notice tone="warning" message={t('review.recovered')} />
          )}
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
  rotateButton: {alignSelf: 'flex-end', margin: SPACING.md},
  panel: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  sidePanel: {
    width: '38%',
    minWidth: MIN_SIDE_PANEL_WIDTH,
    maxWidth: SIZES.maxDialogWidth,
  },
  bottomPanel: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    maxHeight: '55%',
    alignSelf: 'center',
  },
  details: {gap: SPACING.sm},
});
