import type { Question } from '@lorefinch/core';
import { View } from 'react-native';
import { directionOf } from '@/components/RichText/parse/direction';
import { shield } from '@/components/RichText/parse/shield';
import { flowing } from '@/components/RichText/platform';
import { RichText } from '@/components/RichText/RichText';
import { FadeIn } from '@/components/ui/motion/FadeIn';
import { useShortcuts } from '@/hooks/useShortcuts';
import { tapRight, tapWrong } from '@/services/haptics';
import { makeStyles } from '@/theme';
import { letterOf } from './letterOf';
import { Option } from './Option';

interface QuestionViewProps {
  question: Question;
  /** Once it is given, the options are locked and marked. */
  answer: number | undefined;
  onAnswer: (option: number) => void;
}

/** A question and its options, which answer to a tap, a letter or a digit. */
export function QuestionView({ question, answer, onAnswer }: QuestionViewProps) {
  const styles = useStyles();
  const { prompt, options, correctIndex } = question;
  const isAnswered = answer !== undefined;
  // One direction for all the options, so that their badges line up.
  const direction = directionOf(shield(prompt));

  const choose = (option: number) => {
    if (isAnswered) return;
    if (option === correctIndex) tapRight();
    else tapWrong();
    onAnswer(option);
  };
  const verdictOf = (option: number) => {
    if (isAnswered && option === correctIndex) return 'right';
    return option === answer ? 'wrong' : undefined;
  };

  useShortcuts(
    Object.fromEntries(
      options.flatMap((_, option) =>
        [letterOf(option).toLowerCase(), option + 1].map((key) => [key, () => choose(option)]),
      ),
    ),
  );

  return (
    <FadeIn style={styles.question}>
      <View style={styles.prompt}>
        <RichText variant="title" text={prompt} />
      </View>
      <View {...flowing(direction, styles.question)}>
        {options.map((text, option) => (
          <Option
            key={option}
            letter={letterOf(option)}
            text={text}
            verdict={verdictOf(option)}
            disabled={isAnswered}
            onPress={() => choose(option)}
          />
        ))}
      </View>
    </FadeIn>
  );
}

const useStyles = makeStyles(({ space }) => ({
  question: { gap: space.sm },
  prompt: { paddingVertical: space.sm },
}));
