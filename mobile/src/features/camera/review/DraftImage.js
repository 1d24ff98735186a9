import {Image} from 'expo-image';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Blackboard} from '../../../components/Blackboard.js';
import {useServices} from '../../../hooks/useServices.js';
import {getDraftUris} from '../../../store/photoDrafts/draftStorage.js';
import {getDraftGeometry} from './draftGeometry.js';

const QUARTER_TURN_DEGREES = 90;

function getCaptureStyle(draft, frame) {
  const {widthPx, quarterTurns, scale} = getDraftGeometry(draft);
  const pointsPerSourcePixel = (scale * frame.width) / widthPx;
  const width = draft.sourceSize.widthPx * pointsPerSourcePixel;
  const height = draft.sourceSize.heightPx * pointsPerSourcePixel;
  return {
    left: (frame.width - width) / 2,
    top: (frame.height - height) / 2,
    width,
    height,
    transform: [{rotate: `${quarterTurns * QUARTER_TURN_DEGREES}deg`}],
  };
}

/** The capture and its board with the compositor's geometry, so that it shows before compositing ends. */
export function DraftImage({draft, frame}) {
  const {t} = useTranslation('camera');
  const {fileSystem} = useServices();
  const {board} = draft;
  return (
    <View
      accessible
      role="img"
      aria-label={t('review.photo')}
      style={StyleSheet.absoluteFill}>
      <Image
        source={{uri: getDraftUris(fileSystem, draft.id).captureUri}}
        cachePolicy="none"
        style={[styles.layer, getCaptureStyle(draft, frame)]}
      />
      {board && (
        <View
          style={[
            styles.layer,
            {
              left: board.placement.x * frame.width,
              top: board.placement.y * frame.height,
            },
          ]}>
          <Blackboard
            displayList={board.displayList}
            width={board.placement.width * frame.width}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({layer: {position: 'absolute'}});
