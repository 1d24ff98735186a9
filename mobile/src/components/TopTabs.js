import {View} from 'react-native';

import {createStyles, SIZES, SPACING} from '../theme/index.js';
import {Text} from './Text.js';
import {Touchable} from './Touchable.js';

/** Underlined tabs. `tabs` is a list of `{value, title}`. */
export function TopTabs({tabs, value, style, onChange}) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.row, style]}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            label={tab.title}
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selectedTab]}
            onPress={() => onChange(tab.value)}>
            <Text
              isBold={isSelected}
              color={isSelected ? 'text' : 'textMuted'}
              align="center">
              {tab.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: SIZES.border,
    borderColor: colors.border,
  },
  tab: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    marginBottom: -SIZES.border,
    borderBottomWidth: SIZES.activeBorder,
    borderColor: 'transparent',
  },
  selectedTab: {borderColor: colors.text},
}));
