import {ReactNativeZoomableView} from '@openspacelabs/react-native-zoomable-view';
import {Image} from 'expo-image';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {IconCircle} from '../../../components/IconCircle.js';
import {THUMBNAIL_ASPECT_RATIO} from '../../../components/PhotoThumbnail.js';
import {Text} from '../../../components/Text.js';
import {useServices} from '../../../hooks/useServices.js';
import {createStyles, SIZES, SPACING} from '../../../theme/index.js';
import {MAX_ZOOM, MIN_ZOOM, useZoom, ZOOM_FACTOR} from './useZoom.js';
import {PanButtons, ViewerToolbar} from './ViewerControls.js';

const MIN_SWIPE_DISTANCE = 60;
const FADE_DURATION_MS = 150;
const MAX_WINDOW_HEIGHT_FRACTION = 0.4;

function fitPhoto({widthPx, heightPx}, {width, height}) {
  const scale = Math.min(width / widthPx, height / heightPx);
  return {width: widthPx * scale, height: heightPx * scale};
}

function MissingFileMessage() {
  const {t} = useTranslation('ledger');
  const styles = useStyles();
  return (
    <View accessible role="alert" style={styles.message}>
      <IconCircle icon="image-outline" tone="danger" />
      <Text isBold size="large" align="center">
        {t('notices.fileMissing.title')}
      </Text>
      <Text size="small" color="textSecondary" align="center">
        {t('notices.fileMissing.message')}
      </Text>
    </View>
  );
}

/** Pinch, double tap and drag zoom and pan; a swipe at full view turns to the neighbouring photo. */
export function PhotoViewer({
  photo,
  label,
  pager,
  isExpanded,
  onToggleExpanded,
}) {
  const {t} = useTranslation('ledger');
  const styles = useStyles();
  const {fileSystem} = useServices();
  const windowSize = useWindowDimensions();
  const [viewportSize, setViewportSize] = useState({width: 0, height: 0});
  const contentSize = fitPhoto(photo, viewportSize);
  const {viewRef, ...zoom} = useZoom({viewportSize, contentSize});
  // The library reports a pinch as a drag when one finger lifts before the other.
  const hasPinchedRef = useRef(false);

  const collapsedHeight = Math.min(
    Math.min(windowSize.width, SIZES.maxContentWidth) / THUMBNAIL_ASPECT_RATIO,
    windowSize.height * MAX_WINDOW_HEIGHT_FRACTION,
  );

  function handleGestureStart() {
    hasPinchedRef.current = false;
  }

  function handlePinch() {
    hasPinchedRef.current = true;
  }

  function handleDragEnd(event, {dx, dy}) {
    const isSwipe = Math.abs(dx) > Math.max(MIN_SWIPE_DISTANCE, Math.abs(dy));
    if (isSwipe && !zoom.isZoomedIn && !hasPinchedRef.current) {
      const showNeighbor = dx < 0 ? pager.showNext : pager.showPrevious;
      showNeighbor?.();
    }
  }

  return (
    <>
      <View
        style={[
          styles.viewport,
          isExpanded ? styles.fill : {height: collapsedHeight},
        ]}
        onLayout={event => setViewportSize(event.nativeEvent.layout)}>
        <ReactNativeZoomableView
          ref={viewRef}
          minZoom={MIN_ZOOM}
          maxZoom={MAX_ZOOM}
          zoomStep={ZOOM_FACTOR - 1}
          zoomEnabled={!photo.isFileMissing}
          contentWidth={contentSize.width}
          contentHeight={contentSize.height}
          visualTouchFeedbackEnabled={false}
          animatePin={false}
          onTransform={zoom.handleTransform}
          onPanResponderGrant={handleGestureStart}
          onZoomAfter={handlePinch}
          onShiftingEnd={handleDragEnd}>
          {photo.isFileMissing ? (
            <MissingFileMessage />
          ) : (
            <Image
              // A repair replaces the file under the same URI.
              key={photo.tamperState}
              accessible
              accessibilityLabel={t('viewer.photoOf', {label})}
              source={{uri: fileSystem.getDocumentUri(photo.fileUri)}}
              allowDownscaling={false}
              cachePolicy="none"
              contentFit="contain"
              transition={FADE_DURATION_MS}
              style={StyleSheet.absoluteFill}
            />
          )}
        </ReactNativeZoomableView>
        <PanButtons zoom={zoom} />
      </View>
      <ViewerToolbar
        pager={pager}
        zoom={zoom}
        hasImage={!photo.isFileMissing}
        isExpanded={isExpanded}
        onToggleExpanded={onToggleExpanded}
      />
    </>
  );
}

const useStyles = createStyles(colors => ({
  viewport: {backgroundColor: colors.surfaceRaised},
  fill: {flex: 1},
  message: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
  },
}));
