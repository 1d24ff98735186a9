import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {PhotoFrame} from '../../components/PhotoFrame.js';
import {ResolutionSheet} from '../../components/ResolutionSheet.js';
import {scaleSize, SPACING} from '../../theme/index.js';
import {BoardTools} from './board/BoardTools.js';
import {LocationSheet} from './controls/LocationSheet.js';
import {OptionControls} from './controls/OptionControls.js';
import {ShutterControls} from './controls/ShutterControls.js';
import {EntrySheet} from './entry/EntrySheet.js';
import {LiveFrame} from './LiveFrame.js';

// The panels have fixed sizes, so that the frame never moves when their content changes.
const SIDE_PANEL_WIDTH = scaleSize(136);
const BOTTOM_PANEL_HEIGHT = 164;
// On a tablet the controls stay within a thumb's reach.
const MAX_PANEL_LENGTH = 480;

/** The frame between its two control panels. The tree is the same in both orientations, so the camera stays mounted. */
export function LiveView({camera}) {
  const {t} = useTranslation('camera');
  const {closePanel, options, orientation, panel} = camera;
  const isLandscape = orientation === 'landscape';

  return (
    <View
      style={[
        styles.layout,
        isLandscape && styles.landscapeLayout,
        camera.shutter.isCapturing && styles.inert,
      ]}>
      <View style={isLandscape ? styles.sidePanel : styles.barPanel}>
        <OptionControls camera={camera} />
      </View>
      <PhotoFrame orientation={orientation}>
        {frame => <LiveFrame camera={camera} frame={frame} />}
      </PhotoFrame>
      <View
        style={
          isLandscape ? styles.sidePanel : [styles.barPanel, styles.bottomPanel]
        }>
        {panel === 'tools' ? (
          <BoardTools camera={camera} />
        ) : (
          <ShutterControls camera={camera} />
        )}
      </View>

      {panel === 'resolution' && (
        <ResolutionSheet
          title={t('resolution.title')}
          value={options.resolutionId}
          onChange={options.setResolutionId}
          onClose={closePanel}
        />
      )}
      {panel === 'location' && (
        <LocationSheet status={camera.fixes.status} onClose={closePanel} />
      )}
      {panel === 'entry' && <EntrySheet camera={camera} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: {flex: 1},
  landscapeLayout: {flexDirection: 'row'},
  inert: {pointerEvents: 'none'},
  sidePanel: {
    width: SIDE_PANEL_WIDTH,
    height: '100%',
    maxHeight: MAX_PANEL_LENGTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  barPanel: {
    width: '100%',
    maxWidth: MAX_PANEL_LENGTH,
    alignSelf: 'center',
    padding: SPACING.sm,
  },
  bottomPanel: {minHeight: BOTTOM_PANEL_HEIGHT},
});
