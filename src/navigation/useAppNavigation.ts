import {
  CommonActions,
  useNavigation,
  type NavigationProp,
  type NavigationState,
  type TabNavigationState,
} from '@react-navigation/native';

import { useRuntime } from '../contexts/RuntimeContext';
import type { CardKind } from '../domain/card';
import { isTabName, type RouteName, type RouteParameters } from './routes';

/** Returns an action that shows `name` with only the visited tabs behind it in the back history. */
function resetToRoute(navigationState: NavigationState, name: RouteName) {
  const state = navigationState as TabNavigationState<RouteParameters>;
  const tabKeys = state.routes.filter((route) => isTabName(route.name)).map(({ key }) => key);
  const index = state.routes.findIndex((route) => route.name === name);
  const history = [
    ...state.history.filter(({ key }) => tabKeys.includes(key)),
    { type: 'route', key: state.routes[index]?.key },
  ];
  return CommonActions.reset({ ...state, index, history });
}

/** Navigates for a user action, and hides the toast that belonged to the screen being left. */
export function useAppNavigation() {
  const navigation = useNavigation<NavigationProp<RouteParameters>>();
  const { hideToast } = useRuntime().overlays;

  function dispatch(action: Parameters<typeof navigation.dispatch>[0]) {
    hideToast();
    navigation.dispatch(action);
  }

  return {
    navigate: <Name extends RouteName>(name: Name, parameters?: RouteParameters[Name]) =>
      dispatch(CommonActions.navigate(name, parameters)),
    goBack: () => dispatch(CommonActions.goBack()),
    /** Unlike `navigate`, drops the camera, Place search and Pin adjust from the back history. */
    showCardEditor: (kind: CardKind) =>
      dispatch((state) => resetToRoute(state, kind === 'route' ? 'RouteEditor' : 'Editor')),
  };
}
