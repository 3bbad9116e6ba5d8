import { font } from '@/theme/tokens';
import { Asset } from 'expo-asset';

const FILES: Record<string, number> = {
  [font.regular]: require('../../assets/fonts/Pretendard-Regular.otf'),
  [font.semiBold]: require('../../assets/fonts/Pretendard-SemiBold.otf'),
  [font.bold]: require('../../assets/fonts/Pretendard-Bold.otf'),
};

/** A phone has these built into the app. */
export function addFonts(): void {
  for (const [family, file] of Object.entries(FILES)) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    document.fonts.add(new FontFace(family, source, { display: 'swap' }));
  }
}
