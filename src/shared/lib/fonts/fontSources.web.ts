import caveat from '@expo-google-fonts/caveat/500Medium/Caveat_500Medium.ttf';
import hachiMaruPop from '@expo-google-fonts/hachi-maru-pop/400Regular/HachiMaruPop_400Regular.ttf';
import kalam from '@expo-google-fonts/kalam/400Regular/Kalam_400Regular.ttf';
import nanumPenScript from '@expo-google-fonts/nanum-pen-script/400Regular/NanumPenScript_400Regular.ttf';
import notoSans from '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf';
import notoSansArabic from '@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf';
import notoSansArmenian from '@expo-google-fonts/noto-sans-armenian/400Regular/NotoSansArmenian_400Regular.ttf';
import notoSansBengali from '@expo-google-fonts/noto-sans-bengali/400Regular/NotoSansBengali_400Regular.ttf';
import notoSansDevanagari from '@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf';
import notoSansEthiopic from '@expo-google-fonts/noto-sans-ethiopic/400Regular/NotoSansEthiopic_400Regular.ttf';
import notoSansGeorgian from '@expo-google-fonts/noto-sans-georgian/400Regular/NotoSansGeorgian_400Regular.ttf';
import notoSansGujarati from '@expo-google-fonts/noto-sans-gujarati/400Regular/NotoSansGujarati_400Regular.ttf';
import notoSansGurmukhi from '@expo-google-fonts/noto-sans-gurmukhi/400Regular/NotoSansGurmukhi_400Regular.ttf';
import notoSansHebrew from '@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf';
import notoSansKannada from '@expo-google-fonts/noto-sans-kannada/400Regular/NotoSansKannada_400Regular.ttf';
import notoSansKhmer from '@expo-google-fonts/noto-sans-khmer/400Regular/NotoSansKhmer_400Regular.ttf';
import notoSansLao from '@expo-google-fonts/noto-sans-lao/400Regular/NotoSansLao_400Regular.ttf';
import notoSansMalayalam from '@expo-google-fonts/noto-sans-malayalam/400Regular/NotoSansMalayalam_400Regular.ttf';
import notoSansMath from '@expo-google-fonts/noto-sans-math/400Regular/NotoSansMath_400Regular.ttf';
import notoSansMyanmar from '@expo-google-fonts/noto-sans-myanmar/400Regular/NotoSansMyanmar_400Regular.ttf';
import notoSansSc from '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf';
import notoSansSinhala from '@expo-google-fonts/noto-sans-sinhala/400Regular/NotoSansSinhala_400Regular.ttf';
import notoSansSymbols from '@expo-google-fonts/noto-sans-symbols/400Regular/NotoSansSymbols_400Regular.ttf';
import notoSansSymbols2 from '@expo-google-fonts/noto-sans-symbols-2/400Regular/NotoSansSymbols2_400Regular.ttf';
import notoSansTamil from '@expo-google-fonts/noto-sans-tamil/400Regular/NotoSansTamil_400Regular.ttf';
import notoSansTelugu from '@expo-google-fonts/noto-sans-telugu/400Regular/NotoSansTelugu_400Regular.ttf';
import notoSansThai from '@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf';
import patrickHand from '@expo-google-fonts/patrick-hand/400Regular/PatrickHand_400Regular.ttf';
import playpenSans from '@expo-google-fonts/playpen-sans/400Regular/PlaypenSans_400Regular.ttf';
import yomogi from '@expo-google-fonts/yomogi/400Regular/Yomogi_400Regular.ttf';
import yuseiMagic from '@expo-google-fonts/yusei-magic/400Regular/YuseiMagic_400Regular.ttf';
import zenKurenaido from '@expo-google-fonts/zen-kurenaido/400Regular/ZenKurenaido_400Regular.ttf';

import twemoji from '@assets/fonts/Twemoji.ttf';

import type { FontId } from './typefaces';

export const FONT_SOURCES: Record<FontId, number | string> = {
  caveat,
  hachiMaruPop,
  kalam,
  nanumPenScript,
  notoSans,
  notoSansArabic,
  notoSansArmenian,
  notoSansBengali,
  notoSansDevanagari,
  notoSansEthiopic,
  notoSansGeorgian,
  notoSansGujarati,
  notoSansGurmukhi,
  notoSansHebrew,
  notoSansKannada,
  notoSansKhmer,
  notoSansLao,
  notoSansMalayalam,
  notoSansMath,
  notoSansMyanmar,
  notoSansSc,
  notoSansSinhala,
  notoSansSymbols,
  notoSansSymbols2,
  notoSansTamil,
  notoSansTelugu,
  notoSansThai,
  patrickHand,
  playpenSans,
  twemoji,
  yomogi,
  yuseiMagic,
  zenKurenaido,
};
