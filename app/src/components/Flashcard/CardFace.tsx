import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { phraseWords } from '@/components/RichText/plainText';
import { RichText } from '@/components/RichText/RichText';
import { Badge } from '@/components/ui/content/Badge';
import { IconButton } from '@/components/ui/controls/IconButton';
import { useKeyboardScrolling } from '@/components/ui/layout/useKeyboardScrolling';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useVoice } from '@/hooks/useVoice';
import { useStyles } from './Flashcard.styles';
import { keepsItsTouch } from './useTap';

/** A longer side is set as a passage, since centred headline type would be hard to read. */
const HEADLINE_LENGTH = 160;

// The words are no control. Only a style from outside a sheet outranks the page's focus ring.
const NO_RING = { outlineWidth: 0 };

export interface Sides {
  front: string;
  back: string;
}

export function CardFace({ front, back, isFlipped }: Sides & { isFlipped: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const wordsRef = useRef<View>(null);
  const keyboardScrolling = useKeyboardScrolling();
  const side = t(isFlipped ? 'flashcards.answer' : 'flashcards.question');
  const text = isFlipped ? back : front;
  const words = useMemo(() => phraseWords(text), [text]);
  const isHeadline = words.length <= HEADLINE_LENGTH;
  const [reading, read] = useVoice();

  useAnnouncement(words);
  // Otherwise Space would press the last button again, and rate a card unseen.
  useEffect(() => wordsRef.current?.focus(), []);

  return (
    <>
      <Badge label={side} quiet={!isFlipped} />
      <ScrollView
        {...keyboardScrolling}
        nestedScrollEnabled
        persistentScrollbar
        contentContainerStyle={styles.face}
      >
        <View
          ref={wordsRef}
          role="group"
          aria-label={side}
          tabIndex={-1}
          style={[styles.words, NO_RING]}
        >
          {isFlipped && front.length <= HEADLINE_LENGTH && (
            <RichText inline centered tone="muted" text={front} />
          )}
          <RichText
            inline
            centered={isHeadline}
            variant={isHeadline ? 'title' : 'body'}
            text={text}
          />
        </View>
      </ScrollView>
      <IconButton
        {...keepsItsTouch}
        icon={reading ? 'stop-circle' : 'volume-medium-outline'}
        size={22}
        tone="muted"
        label={t(reading ? 'chat.reply.stopReading' : 'chat.reply.read')}
        onPress={() => read(reading ? undefined : { words })}
        style={styles.voice}
      />
    </>
  );
}
