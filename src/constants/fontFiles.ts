import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { SourceSerif4_500Medium } from '@expo-google-fonts/source-serif-4/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { face } from './lettering';

export const FONT_FILES = {
  [face.serif]: SourceSerif4_500Medium,
  [face.sans]: Figtree_400Regular,
  [face.sansBold]: Figtree_600SemiBold,
  ...Ionicons.font,
};
