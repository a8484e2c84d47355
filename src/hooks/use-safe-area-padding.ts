import type { ViewStyle } from 'react-native';
import { type Edge, useSafeAreaInsets } from 'react-native-safe-area-context';

const ALL_EDGES: readonly Edge[] = ['top', 'right', 'bottom', 'left'];

/** Keeps content clear of the system bars and display cutouts on `edges`. */
export function useSafeAreaPadding(edges = ALL_EDGES): ViewStyle {
  const insets = useSafeAreaInsets();
  const getInset = (edge: Edge): number => (edges.includes(edge) ? insets[edge] : 0);
  return {
    paddingTop: getInset('top'),
    paddingRight: getInset('right'),
    paddingBottom: getInset('bottom'),
    paddingLeft: getInset('left'),
  };
}
