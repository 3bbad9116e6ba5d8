import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';
import { font } from './tokens';

export const fontFiles: Record<string, FontSource> = {
  ...Ionicons.font,
  [font.regular]: require('../../assets/fonts/Pretendard-Regular.otf'),
  [font.semiBold]: require('../../assets/fonts/Pretendard-SemiBold.otf'),
  [font.bold]: require('../../assets/fonts/Pretendard-Bold.otf'),
};
