import { ChakraPetch_600SemiBold } from '@expo-google-fonts/chakra-petch/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import sevenSegmentFont from 'dseg/fonts/DSEG7-Classic/DSEG7Classic-Bold.ttf';
import type { FontSource } from 'expo-font';

export const fonts = {
  serif: 'Fraunces-SemiBold',
  mono: 'JetBrainsMono-Regular',
  monoBold: 'JetBrainsMono-Bold',
  code: 'ChakraPetch-SemiBold',
  sevenSegment: 'DSEG7Classic-Bold',
} as const;

export const fontSources: Record<string, FontSource> = {
  [fonts.serif]: Fraunces_600SemiBold,
  [fonts.mono]: JetBrainsMono_400Regular,
  [fonts.monoBold]: JetBrainsMono_700Bold,
  [fonts.code]: ChakraPetch_600SemiBold,
  [fonts.sevenSegment]: sevenSegmentFont,
  ...Ionicons.font,
};
