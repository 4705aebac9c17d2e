import caveat from '@expo-google-fonts/caveat/500Medium/Caveat_500Medium.ttf';
import hachiMaruPop from '@expo-google-fonts/hachi-maru-pop/400Regular/HachiMaruPop_400Regular.ttf';
import kalam from '@expo-google-fonts/kalam/400Regular/Kalam_400Regular.ttf';
import nanumPenScript from '@expo-google-fonts/nanum-pen-script/400Regular/NanumPenScript_400Regular.ttf';
import notoEmoji from '@expo-google-fonts/noto-emoji/500Medium/NotoEmoji_500Medium.ttf';
import notoSansArabic from '@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf';
import notoSansDevanagari from '@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf';
import notoSansHebrew from '@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf';
import notoSansSc from '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf';
import notoSansThai from '@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf';
import patrickHand from '@expo-google-fonts/patrick-hand/400Regular/PatrickHand_400Regular.ttf';
import playpenSans from '@expo-google-fonts/playpen-sans/400Regular/PlaypenSans_400Regular.ttf';
import yomogi from '@expo-google-fonts/yomogi/400Regular/Yomogi_400Regular.ttf';
import yuseiMagic from '@expo-google-fonts/yusei-magic/400Regular/YuseiMagic_400Regular.ttf';
import zenKurenaido from '@expo-google-fonts/zen-kurenaido/400Regular/ZenKurenaido_400Regular.ttf';

import type { FontId } from './typefaces';

export const FONT_SOURCES: Record<FontId, number | string> = {
  caveat,
  hachiMaruPop,
  kalam,
  nanumPenScript,
  notoEmoji,
  notoSansArabic,
  notoSansDevanagari,
  notoSansHebrew,
  notoSansSc,
  notoSansThai,
  patrickHand,
  playpenSans,
  yomogi,
  yuseiMagic,
  zenKurenaido,
};
