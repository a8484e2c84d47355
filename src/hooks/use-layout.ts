import { useWindowDimensions } from 'react-native';

const TABLET_MIN_SHORTEST_SIDE = 600;
const SHORT_PHONE_HEIGHT = 700;

interface Layout {
  isTablet: boolean;
  isShortPhone: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= TABLET_MIN_SHORTEST_SIDE;
  return { isTablet, isShortPhone: !isTablet && height < SHORT_PHONE_HEIGHT };
}
