import {layoutElement} from '@sokuten/core';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {Blackboard} from '../../../components/Blackboard.js';
import {Icon} from '../../../components/Icon.js';
import {Text} from '../../../components/Text.js';
import {Touchable} from '../../../components/Touchable.js';
import {createStyles, SIZES, SPACING} from '../../../theme/index.js';
import {useElementDrag} from './useElementDrag.js';

// In board units. An unselected rule stays thin, so that the fields beside it can be touched.
const RULE_TOUCH_MARGINS = {selected: 12, unselected: 5};

function getTouchMargin(element, isSelected) {
  if (element.type !== 'rule') {
    return 0;
  }
  return isSelected
    ? RULE_TOUCH_MARGINS.selected
    : RULE_TOUCH_MARGINS.unselected;
}

/** One element of the board. A tap selects it and a drag moves it. */
export function ElementLayer({editor, element, scale, guides}) {
  const styles = useStyles();
  const {gesture, position, isDragging} = useElementDrag({
    editor,
    element,
    scale,
    guides,
  });
  const isSelected = element.key === editor.selectedElement.key;
  const hasOutline = isSelected || element.isOverlapping;
  const isEmptySketch =
    element.type === 'sketch' && !editor.context.sketchGraphic;
  const margin = getTouchMargin(element, isSelected);
  const displayList = layoutElement(editor.context, element, margin);
  const offset = {left: -margin * scale, top: -margin * scale};

  const positionStyle = useAnimatedStyle(() => {
    const {x, y} = position.get();
    return {transform: [{translateX: x * scale}, {translateY: y * scale}]};
  });
  const frameStyle = useAnimatedStyle(() => ({
    opacity: hasOutline || isDragging.get() ? 1 : 0,
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        style={[
          styles.layer,
          isSelected && styles.selectedLayer,
          offset,
          positionStyle,
        ]}>
        <Touchable
          label={element.name}
          aria-selected={isSelected}
          onPress={() => editor.selectElement(element.key)}>
          <Blackboard
            displayList={displayList}
            width={displayList.width * scale}
          />
          {isEmptySketch && (
            <View style={[styles.cover, styles.placeholder]}>
              <Icon name="shapes-outline" size="large" color="textSecondary" />
              <Text size="caption" color="textSecondary">
                {element.name}
              </Text>
            </View>
          )}
          <Animated.View
            style={[
              styles.cover,
              styles.outline,
              element.isOverlapping && !isSelected && styles.warningOutline,
              frameStyle,
            ]}
          />
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStyles(colors => ({
  layer: {position: 'absolute'},
  selectedLayer: {zIndex: 1},
  cover: {position: 'absolute', inset: 0},
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  outline: {
    borderRadius: SPACING.xs,
    borderWidth: SIZES.activeBorder,
    borderColor: colors.accent,
  },
  warningOutline: {borderStyle: 'dashed', borderColor: colors.warning},
}));
