import path from 'node:path';

export const FONTS_DIRECTORY = path.join(__dirname, '../../../assets/fonts');

export interface FontFamily {
  packageName: string;
  licenceFileName: string;
  /** The font's path inside the package, by the file name of its subset. */
  sourcePaths: Record<string, string>;
}

export const LATIN_FAMILY: FontFamily = {
  packageName: '@expo-google-fonts/inter',
  licenceFileName: 'Inter-OFL.txt',
  sourcePaths: {
    'Inter-Regular.ttf': '400Regular/Inter_400Regular.ttf',
    'Inter-SemiBold.ttf': '600SemiBold/Inter_600SemiBold.ttf',
    'Inter-Bold.ttf': '700Bold/Inter_700Bold.ttf',
    'Inter-ExtraBold.ttf': '800ExtraBold/Inter_800ExtraBold.ttf',
  },
};

export const CHINESE_FAMILY: FontFamily = {
  packageName: '@expo-google-fonts/noto-sans-sc',
  licenceFileName: 'NotoSansSC-OFL.txt',
  sourcePaths: { 'NotoSansSC-Medium.ttf': '500Medium/NotoSansSC_500Medium.ttf' },
};

/** True for Chinese characters, CJK punctuation and full-width forms. */
export function needsChineseFont(character: string): boolean {
  return /[\p{Script=Han}\u3000-\u303f\uff00-\uffef]/u.test(character);
}
