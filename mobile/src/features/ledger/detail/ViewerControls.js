import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../../components/IconButton.js';
import {Text} from '../../../components/Text.js';
import {SIZES, SPACING} from '../../../theme/index.js';

const PAN_DIRECTIONS = [
  {name: 'left', icon: 'arrow-back', x: -1, y: 0},
  {name: 'right', icon: 'arrow-forward', x: 1, y: 0},
  {name: 'up', icon: 'arrow-up', x: 0, y: -1},
  {name: 'down', icon: 'arrow-down', x: 0, y: 1},
];
const CENTERING_MARGIN = -SIZES.touchTarget / 2;

/** One arrow at each edge that the zoomed photo overflows, for panning without a drag. */
export function PanButtons({zoom}) {
  const {t} = useTranslation('ledger');
  const directions = PAN_DIRECTIONS.filter(({x}) =>
    x === 0 ? zoom.canPanVertically : zoom.canPanHorizontally,
  );
  return directions.map(direction => (
    <IconButton
      key={direction.name}
      isFilled
      icon={direction.icon}
      label={t(`viewer.pan.${direction.name}`)}
      style={[styles.panButton, styles[direction.name]]}
      onPress={() => zoom.panPhoto(direction)}
    />
  ));
}

export function ViewerToolbar({
  pager,
  zoom,
  hasImage,
  isExpanded,
  onToggleExpanded,
}) {
  const {t} = useTranslation('ledger');
  return (
    <View style={styles.toolbar}>
      <IconButton
        icon="chevron-back"
        label={t('viewer.previous')}
        isDisabled={!pager.showPrevious}
        onPress={pager.showPrevious}
      />
      <Text
        size="small"
        color="textSecondary"
        align="center"
        style={styles.position}>
        {t('progressCount', {
          completedCount: pager.index + 1,
          totalCount: pager.photoCount,
        })}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('viewer.next')}
        isDisabled={!pager.showNext}
        onPress={pager.showNext}
      />
      <View style={styles.spacer} />
      <IconButton
        icon="remove"
        label={t('viewer.zoomOut')}
        isDisabled={!zoom.isZoomedIn}
        onPress={zoom.zoomOut}
      />
      <IconButton
        icon="add"
        label={t('viewer.zoomIn')}
        isDisabled={!hasImage || !zoom.canZoomIn}
        onPress={zoom.zoomIn}
      />
      <IconButton
        icon={isExpanded ? 'contract-outline' : 'expand-outline'}
        label={t(isExpanded ? 'viewer.collapse' : 'viewer.expand')}
        onPress={onToggleExpanded}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  position: {flexShrink: 1, minWidth: SIZES.touchTarget},
  spacer: {flex: 1},
  panButton: {position: 'absolute'},
  left: {left: SPACING.xs, top: '50%', marginTop: CENTERING_MARGIN},
  right: {right: SPACING.xs, top: '50%', marginTop: CENTERING_MARGIN},
  up: {top: SPACING.xs, left: '50%', marginLeft: CENTERING_MARGIN},
  down: {bottom: SPACING.xs, left: '50%', marginLeft: CENTERING_MARGIN},
});
