import { useWindowDimensions } from 'react-native';

const TABLET_MIN_SHORTEST_SIDE = 600;

interface Layout {
  isTablet: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return { isTablet: Math.min(width, height) >= TABLET_MIN_SHORTEST_SIDE };
}
