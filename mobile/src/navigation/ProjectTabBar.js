import {BottomTabBarHeightCallbackContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '../components/Icon.js';
import {Text} from '../components/Text.js';
import {Touchable} from '../components/Touchable.js';
import {createStyles, SIZES, SPACING} from '../theme/index.js';

const ICONS = {
  Measure: 'list',
  Ledger: 'images',
  Report: 'analytics',
  Export: 'share',
  ProjectSettings: 'settings',
};

/** Tabs are as wide as their labels need, so that none is cut on a narrow phone. */
export function ProjectTabBar({state, navigation, insets}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      style={[styles.bar, {paddingBottom: insets.bottom}]}
      onLayout={event => reportHeight(event.nativeEvent.layout.height)}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textMuted';
          const title = t(`projectTabs.${route.name}`);
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={title}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => navigation.navigate(route.name, route.params)}>
              <Icon
                name={
                  isSelected
                    ? ICONS[route.name]
                    : `${ICONS[route.name]}-outline`
                }
                size="large"
                color={color}
              />
              <Text
                size="caption"
                isBold={isSelected}
                color={color}
                maxFontSizeMultiplier={1}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    borderTopWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.toolbar,
  },
  tabs: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  tab: {
    flexGrow: 1,
    minWidth: '16%',
    minHeight: SIZES.row,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.xs,
  },
}));
