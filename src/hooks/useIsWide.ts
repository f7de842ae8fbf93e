import { useWindowDimensions } from 'react-native';
import { SIDEBAR_FROM_WIDTH } from '../styles/metrics';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= SIDEBAR_FROM_WIDTH;
}
