import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useColors } from '../components/theme';
import { useReducedMotion } from '../components/useReducedMotion';
import { AboutScreen } from './AboutScreen';
import { CalibrationScreen } from './Calibration/CalibrationScreen';
import { CardScreen } from './Cards/CardScreen';
import { GalleryScreen } from './Cards/GalleryScreen';
import { DisclaimerScreen } from './DisclaimerScreen';
import { DriveHistoryScreen } from './DriveHistoryScreen';
import { DriveSetupScreen } from './DriveSetup/DriveSetupScreen';
import { DriveSummaryScreen } from './DriveSummary/DriveSummaryScreen';
import { LiveScreen } from './Live/LiveScreen';
import { MountCheckScreen } from './MountCheck/MountCheckScreen';
import type { RouteParams } from './routes';
import { SettingsScreen } from './SettingsScreen';
import { VehicleEditorScreen } from './VehicleEditor/VehicleEditorScreen';
import { VehiclePresetsScreen } from './VehiclePresets/VehiclePresetsScreen';
import { VehiclesScreen } from './Vehicles/VehiclesScreen';

const Stack = createNativeStackNavigator<RouteParams>();

// Since iOS 26 a swipe anywhere on the screen goes back, which would take over a sideways drag.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export function RootNavigator(): ReactElement {
  const { background } = useColors();
  const isReducedMotion = useReducedMotion();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isReducedMotion ? 'none' : 'default' }}
      >
        <Stack.Screen name="Vehicles" component={VehiclesScreen} />
        <Stack.Screen name="VehiclePresets" component={VehiclePresetsScreen} />
        <Stack.Screen name="VehicleEditor" component={VehicleEditorScreen} />
        <Stack.Screen name="DriveSetup" component={DriveSetupScreen} />
        <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
        <Stack.Screen name="Calibration" component={CalibrationScreen} />
        <Stack.Screen name="MountCheck" component={MountCheckScreen} options={EDGE_SWIPE_ONLY} />
        <Stack.Screen name="Live" component={LiveScreen} options={EDGE_SWIPE_ONLY} />
        <Stack.Screen
          name="DriveSummary"
          component={DriveSummaryScreen}
          options={EDGE_SWIPE_ONLY}
        />
        <Stack.Screen name="DriveHistory" component={DriveHistoryScreen} />
        <Stack.Screen name="Gallery" component={GalleryScreen} />
        <Stack.Screen name="Card" component={CardScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
