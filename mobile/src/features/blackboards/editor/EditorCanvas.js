import {containBox, layoutBlackboard} from '@sokuten/core';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';

import {Blackboard} from '../../../components/Blackboard.js';
import {useSafeAreaHeight} from '../../../hooks/useSafeAreaHeight.js';
import {SIZES, SPACING, ThemeProvider} from '../../../theme/index.js';
import {ElementLayer} from './ElementLayer.js';
import {NO_GUIDES, SnapGuides} from './SnapGuides.js';

// The header, the tabs and the footer. The board takes at most half of the remaining height.
const SCREEN_BARS_HEIGHT = 220;

function useBoardWidth(template) {
  const {width} = useWindowDimensions();
  const height = useSafeAreaHeight();
  const bounds = {
    x: 0,
    y: 0,
    width: Math.min(width, SIZES.maxContentWidth) - 2 * SPACING.lg,
    height: (height - SCREEN_BARS_HEIGHT) / 2,
  };
  return containBox(template, bounds).width;
}

/** The empty board with one layer for each editable element. */
export function EditorCanvas({editor}) {
  const {template, context, elements, fixedRules} = editor;
  const width = useBoardWidth(template);
  const scale = width / template.width;
  const guides = useSharedValue(NO_GUIDES);
  const background = layoutBlackboard({
    ...context,
    template: {...template, fields: [], sketchBox: null, rules: fixedRules},
  });

  // Outlines and guides need contrast with the board, whatever the app's theme is.
  return (
    <ThemeProvider name={template.boardColor === 'white' ? 'daylight' : 'navy'}>
      <View style={styles.canvas}>
        <Blackboard displayList={background} width={width} />
        {elements.map(element => (
          <ElementLayer
            key={element.key}
            editor={editor}
            element={element}
            scale={scale}
            guides={guides}
          />
        ))}
        <SnapGuides guides={guides} scale={scale} />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  canvas: {alignSelf: 'center', marginTop: SPACING.md},
});
