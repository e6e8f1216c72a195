import type { ArtefactType } from '@lorefinch/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ArtefactTile } from '@/components/Artefacts/ArtefactTile';
import { phraseWords } from '@/components/RichText/plainText';
import { Text } from '@/components/ui/content/Text';
import { useStyles } from './ArtefactCard.styles';

interface CardLineProps {
  type: ArtefactType;
  title: string;
  detail: string;
  faded?: boolean;
  /** Its buttons. */
  children: ReactNode;
}

export function CardLine({ type, title, detail, faded, children }: CardLineProps) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={faded && styles.gone}>
        <ArtefactTile type={type} />
      </View>
      <View style={styles.words}>
        <Text variant="bodyStrong" tone={faded ? 'muted' : 'default'} numberOfLines={2}>
          {phraseWords(title)}
        </Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}
