import type { BotStyle } from '@lorefinch/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Heading } from '@/components/ui/content/Heading';
import { useDeviceDate } from '@/hooks/useDeviceDate';
import { formatDay } from '@/i18n';
import { ArtefactCard } from '../artefacts/ArtefactCard';
import { Answer } from './Answer';
import { FollowUps } from './FollowUps';
import { Question, type QuestionProps } from './Question';
import { useStyles } from './Thread.styles';
import { hasArtefactCard, type Row } from './threadRows';

type ThreadRowProps = Row & QuestionProps & { botStyle: BotStyle; isHighlighted: boolean };

export const ThreadRow = memo(function ThreadRow({
  kind,
  isLast,
  botStyle,
  isHighlighted,
  composer,
  ...exchange
}: ThreadRowProps) {
  const styles = useStyles();
  const isCard = hasArtefactCard(exchange);
  const endsOnReply = kind === 'answer' && !isCard && isLast && exchange.replyId !== undefined;

  return (
    <View aria-current={isHighlighted} style={[styles.row, isHighlighted && styles.highlighted]}>
      {kind === 'day' && <DayHeading instant={exchange.createdAt} />}
      {kind === 'question' && <Question {...exchange} isLast={isLast} composer={composer} />}
      {kind === 'answer' && (isCard ? <ArtefactCard {...exchange} /> : <Answer {...exchange} />)}
      {endsOnReply && <FollowUps botId={exchange.botId} botStyle={botStyle} />}
    </View>
  );
});

function DayHeading({ instant }: { instant: string }) {
  // Subscribes to the language, which `formatDay` follows.
  useTranslation();
  const today = useDeviceDate();
  return (
    <Heading variant="caption" tone="muted" centered>
      {formatDay(instant, today)}
    </Heading>
  );
}
