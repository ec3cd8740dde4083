import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { Fragment, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../contexts/RuntimeContext';
import { CameraScreen } from '../screens/CameraScreen';
import { CropScreen } from '../screens/CropScreen';
import { EditorScreen } from '../screens/EditorScreen';
import { FavoritesScreen } from '../screens/FavoritesScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { PinAdjustScreen } from '../screens/PinAdjustScreen';
import { PlaceSearchScreen } from '../screens/PlaceSearchScreen';
import { PreviewScreen } from '../screens/PreviewScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { RouteEditorScreen } from '../screens/RouteEditorScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TemplatesScreen } from '../screens/TemplatesScreen';
import { MainTabBar } from './MainTabBar';
import type { RouteParameters } from './routes';

const Tabs = createBottomTabNavigator<RouteParameters>();

/** A tab navigator keeps visited screens mounted; a full-screen route starts afresh each time. */
function FullScreenRoute({ children }: PropsWithChildren) {
  return useIsFocused() ? children : null;
}

/** Mounts its screen only while a card is open, and afresh for each card. */
function OpenCardRoute({ children }: PropsWithChildren) {
  const cardId = useStore(useRuntime().drafts.store, ({ history }) => history?.present.id);
  return (
    <FullScreenRoute>{cardId && <Fragment key={cardId}>{children}</Fragment>}</FullScreenRoute>
  );
}

export function RootNavigator() {
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <MainTabBar {...props} />}
    >
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Favorites" component={FavoritesScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
      <Tabs.Group screenLayout={({ children }) => <FullScreenRoute>{children}</FullScreenRoute>}>
        <Tabs.Screen name="Templates" component={TemplatesScreen} />
        <Tabs.Screen name="Camera" component={CameraScreen} />
        <Tabs.Screen name="Privacy" component={PrivacyScreen} />
        <Tabs.Screen name="Licenses" component={LicensesScreen} />
      </Tabs.Group>
      <Tabs.Group screenLayout={({ children }) => <OpenCardRoute>{children}</OpenCardRoute>}>
        <Tabs.Screen name="Editor" component={EditorScreen} />
        <Tabs.Screen name="RouteEditor" component={RouteEditorScreen} />
        <Tabs.Screen name="Crop" component={CropScreen} />
        <Tabs.Screen name="PlaceSearch" component={PlaceSearchScreen} />
        <Tabs.Screen name="PinAdjust" component={PinAdjustScreen} />
        <Tabs.Screen name="Preview" component={PreviewScreen} />
      </Tabs.Group>
    </Tabs.Navigator>
  );
}
