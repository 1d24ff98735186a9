import {useRef} from 'react';
import {ScrollView, View} from 'react-native';

import {SPACING} from '../theme/index.js';

/** Scrolls to the focused field when the keyboard shrinks the sheet, which iOS does not do by itself. */
export function SheetScrollView({style, contentStyle, children}) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const focusedFieldRef = useRef(null);

  function setFocusedField(field) {
    focusedFieldRef.current = field;
  }

  function scrollToFocusedField({nativeEvent: {layout}}) {
    focusedFieldRef.current?.measureLayout(
      contentRef.current,
      (x, y, width, height) => {
        const offset = y + height + SPACING.sm - layout.height;
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, offset),
          animated: false,
        });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      style={style}
      onLayout={scrollToFocusedField}>
      <View
        ref={contentRef}
        style={contentStyle}
        onFocus={event => setFocusedField(event.target)}
        onBlur={() => setFocusedField(null)}>
        {children}
      </View>
    </ScrollView>
  );
}
