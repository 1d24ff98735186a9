import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {ExportScreen} from '../features/exports/ExportScreen.js';
import {LedgerScreen} from '../features/ledger/LedgerScreen.js';
import {ProjectScreen} from '../features/projects/detail/ProjectScreen.js';
import {ReportScreen} from '../features/reports/ReportScreen.js';
import {SettingsScreen} from '../features/settings/SettingsScreen.js';
import {selectProject} from '../store/projects/projectSelectors.js';
import {updateRecoveryFiles} from '../store/recovery/recoveryThunks.js';
import {renderWithFocusedStore} from './FocusedStoreProvider.js';
import {ProjectTabBar} from './ProjectTabBar.js';

const Tabs = createBottomTabNavigator();

const TAB_SCREENS = {
  Measure: ProjectScreen,
  Ledger: LedgerScreen,
  Report: ReportScreen,
  Export: ExportScreen,
  ProjectSettings: SettingsScreen,
};

export function ProjectTabs({route}) {
  const {projectId} = route.params;
  const dispatch = useDispatch();
  const hasProject = useSelector(
    state => selectProject(state, projectId) !== undefined,
  );

  // Leaving the project updates its recovery file.
  useEffect(
    () => () => dispatch(updateRecoveryFiles([projectId])),
    [dispatch, projectId],
  );

  if (!hasProject) {
    return null;
  }
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{headerShown: false}}
      screenLayout={renderWithFocusedStore}
      tabBar={props => <ProjectTabBar {...props} />}>
      {Object.entries(TAB_SCREENS).map(([name, component]) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          initialParams={{projectId}}
        />
      ))}
    </Tabs.Navigator>
  );
}
