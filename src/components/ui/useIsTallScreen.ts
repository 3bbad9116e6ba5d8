import { useWindowDimensions } from 'react-native';

const TALL_SCREEN = 740;

export const useIsTallScreen = (): boolean => useWindowDimensions().height >= TALL_SCREEN;
