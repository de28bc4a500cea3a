import interBold from '@/assets/fonts/Inter-Bold.ttf';
import interExtraBold from '@/assets/fonts/Inter-ExtraBold.ttf';
import interRegular from '@/assets/fonts/Inter-Regular.ttf';
import interSemiBold from '@/assets/fonts/Inter-SemiBold.ttf';
import notoSansSc from '@/assets/fonts/NotoSansSC-Medium.ttf';

import { fontFamilies } from './typography';

export const fontAssets = {
  [fontFamilies.regular]: interRegular,
  [fontFamilies.semiBold]: interSemiBold,
  [fontFamilies.bold]: interBold,
  [fontFamilies.extraBold]: interExtraBold,
  [fontFamilies.hanzi]: notoSansSc,
};
