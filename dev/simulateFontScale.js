import {Dimensions, StyleSheet, Text, TextInput} from 'react-native';

function scaleTextProps(props, fontScale) {
  const {allowFontScaling = true, maxFontSizeMultiplier = fontScale} = props;
  const {fontSize, lineHeight} = StyleSheet.flatten(props.style);
  if (!allowFontScaling || !fontSize) {
    return props;
  }
  const multiplier = Math.min(fontScale, maxFontSizeMultiplier);
  const scaledStyle = {
    fontSize: fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return {...props, style: [props.style, scaledStyle]};
}

/** Simulates the phone's text size setting, which react-native-web fixes at 1. */
export function simulateFontScale(fontScale) {
  function setWindowFontScale() {
    Dimensions.get('window').fontScale = fontScale;
  }

  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);

  for (const component of [Text, TextInput]) {
    const {render} = component;
    component.render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
  }
}
