import { useWindowDimensions } from 'react-native';

const SHORT_HEIGHT = 700;

export const useShortScreen = () => useWindowDimensions().height < SHORT_HEIGHT;
