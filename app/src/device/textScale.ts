import { useWindowDimensions } from 'react-native';

export const useDeviceTextScale = (): number => useWindowDimensions().fontScale;
