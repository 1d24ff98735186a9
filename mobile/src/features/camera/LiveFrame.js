import {StyleSheet, View} from 'react-native';

import {Text} from '../../components/Text.js';
import {Viewfinder} from '../../components/Viewfinder.js';
import {createStyles, RADII, SIZES, SPACING} from '../../theme/index.js';
import {BoardNotice} from './board/BoardNotice.js';
import {BoardOverlay} from './board/BoardOverlay.js';
import {ZoomButton} from './controls/OptionButtons.js';

// Large enough to read from beside the measuring tape.
const COUNTDOWN_DIAMETER = 144;
const COUNTDOWN_FONT_SIZE = 88;
const ZOOM_BUTTON_EXTENT = SIZES.touchTarget + SPACING.md;

function coversBottomRightCorner({x, y, width, height}, frame) {
  const rightGap = (1 - x - width) * frame.width;
  const bottomGap = (1 - y - height) * frame.height;
  return Math.max(rightGap, bottomGap) < ZOOM_BUTTON_EXTENT;
}

/** The live image with all that is drawn over it. */
export function LiveFrame({camera, frame}) {
  const styles = useStyles();
  const {blackboard, board, options, session, shutter} = camera;
  const isBoardVisible = board.placement !== null && !options.isBoardHidden;
  const isZoomAtTop =
    isBoardVisible && coversBottomRightCorner(board.placement, frame);

  return (
    <>
      <Viewfinder
        session={session}
        flashMode={options.flashMode}
        zoomLevel={options.zoomLevel}
      />
      {isBoardVisible && (
        <BoardOverlay
          board={board}
          displayList={blackboard.displayList}
          frame={frame}
          isLocked={options.isBoardLocked}
          onTap={() => camera.openPanel('entry')}
        />
      )}
      <BoardNotice camera={camera} />
      {camera.orientation === 'portrait' && (
        <ZoomButton
          options={options}
          style={[styles.zoom, !isZoomAtTop && styles.bottomZoom]}
        />
      )}
      {shutter.remainingSeconds !== null && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <View style={styles.countdown}>
            <Text
              isBold
              role="timer"
              aria-live="assertive"
              allowFontScaling={false}
              style={styles.countdownText}>
              {shutter.remainingSeconds}
            </Text>
          </View>
        </View>
      )}
      {shutter.isCapturing && (
        <View style={[StyleSheet.absoluteFill, styles.dimmed]} />
      )}
    </>
  );
}

const useStyles = createStyles(colors => ({
  zoom: {alignSelf: 'flex-end', margin: SPACING.md},
  bottomZoom: {marginTop: 'auto'},
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  countdown: {
    width: COUNTDOWN_DIAMETER,
    height: COUNTDOWN_DIAMETER,
    alignItems: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.scrim,
  },
  countdownText: {
    fontSize: COUNTDOWN_FONT_SIZE,
    lineHeight: COUNTDOWN_DIAMETER - SPACING.sm,
  },
  dimmed: {backgroundColor: colors.scrim},
}));
