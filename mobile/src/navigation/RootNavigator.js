import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSelector} from 'react-redux';

import {useAccountLifecycle} from '../features/account/useAccountLifecycle.js';
import {UnsavedPhotoDialog} from '../features/camera/review/UnsavedPhotoDialog.js';
import {useInterruptedExports} from '../features/exports/useInterruptedExports.js';
import {useStorageLifecycle} from '../features/recovery/useStorageLifecycle.js';
import {selectSettings} from '../store/settings/settingsSlice.js';
import {useTheme} from '../theme/index.js';
import {ROUTES} from './routes.js';

const Stack = createNativeStackNavigator();

export function RootNavigator({navigationRef}) {
  const {colors, isDark} = useTheme();
  const hasSeenWelcome = useSelector(
    state => selectSettings(state).hasSeenWelcome,
  );
  useStorageLifecycle();
  useAccountLifecycle();
  useInterruptedExports();

  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      background: colors.background,
      card: colors.toolbar,
    },
  };

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator
        initialRouteName={hasSeenWelcome ? 'ProjectList' : 'Welcome'}
        screenOptions={{
          title: 'Sokuten',
          headerShown: false,
          orientation: 'portrait_up',
        }}>
        {ROUTES.map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
      <UnsavedPhotoDialog />
    </NavigationContainer>
  );
}
