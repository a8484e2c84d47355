import type { BottomTabBarProps } from 'expo-router/js-tabs';

import { type Destination, DESTINATIONS } from './registry';

export interface NavigationItem extends Destination {
  isSelected: boolean;
  onPress: () => void;
}

export function listNavigationItems({ state, navigation }: BottomTabBarProps): NavigationItem[] {
  return DESTINATIONS.flatMap((destination) => {
    const route = state.routes.find(({ name }) => name === destination.routeName);
    if (!route) return [];
    const isSelected = route === state.routes[state.index];
    return {
      ...destination,
      isSelected,
      onPress: () => {
        // A nested stack returns to its first screen when its selected tab emits this event.
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        if (!isSelected) navigation.navigate(route.name, route.params);
      },
    };
  });
}
