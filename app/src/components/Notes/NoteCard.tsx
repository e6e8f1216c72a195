import type { Note } from '@lorefinch/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FoldedText } from '@/components/RichText/FoldedText';
import { Text } from '@/components/ui/content/Text';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Card } from '@/components/ui/layout/Card';
import { useBot } from '@/hooks/useBot';
import { useDeviceDate } from '@/hooks/useDeviceDate';
import { formatDay } from '@/i18n';
import { makeStyles } from '@/theme';

interface NoteCardProps {
  note: Note;
  namesBot: boolean;
  onMenu: (note: Note) => void;
}

export const NoteCard = memo(function NoteCard({ note, namesBot, onMenu }: NoteCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bot = useBot(note.botId ?? undefined);
  const origin = namesBot
    ? (bot?.name ?? t(note.botId ? 'notes.fromLeftLesson' : 'notes.fromDeletedBot'))
    : note.messageId && t('notes.fromReply');
  const day = formatDay(note.createdAt, useDeviceDate());

  return (
    <Card role="listitem" style={styles.card}>
      <FoldedText text={note.text} />
      <View style={styles.foot}>
        {namesBot && bot && <View style={[styles.dot, { backgroundColor: bot.colour }]} />}
        <Text variant="caption" tone="muted" style={styles.origin}>
          {origin ? t('notes.originAndDay', { origin, day }) : day}
        </Text>
        <IconButton
          icon="ellipsis-horizontal"
          size={18}
          tone="muted"
          label={t('notes.options')}
          onPress={() => onMenu(note)}
        />
      </View>
    </Card>
  );
});

const useStyles = makeStyles(({ space, radius }) => ({
  card: { gap: 0, marginBottom: space.md, paddingBottom: space.xs },
  foot: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginEnd: -space.md },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill },
  origin: { flex: 1, minWidth: 0 },
}));
