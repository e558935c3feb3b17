import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/metrics';
import { levelOf, shownUv } from '../../engine/uvLevel';
import { usePalette } from '../../state/hooks/usePalette';
import { Words } from './Words';

interface Props {
  text: string;
  fill?: string;
  ink?: string;
  large?: boolean;
}

export function Tag({ text, fill, ink, large }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.tag, large && styles.large, { backgroundColor: fill ?? palette.accentWash }]}>
      <Words
        as={large ? 'strong' : 'label'}
        maxFontSizeMultiplier={1.4}
        style={{ color: ink ?? palette.accent }}
      >
        {text}
      </Words>
    </View>
  );
}

/** A UV level's word on its colour. The large one stands under a figure; the small one carries the figure. */
export function LevelTag({ uv, large }: { uv: number; large?: boolean }): ReactNode {
  const { level, onLevel } = usePalette();
  const { id, name } = levelOf(uv);
  return (
    <Tag text={large ? name : `${shownUv(uv)} ${name}`} fill={level[id]} ink={onLevel[id]} large={large} />
  );
}

const styles = StyleSheet.create({
  tag: { borderRadius: radius.round, paddingHorizontal: 10, paddingVertical: space.tight },
  large: { paddingHorizontal: space.wide, paddingVertical: 6 },
});
