import type { Artefact, Mark } from '@lorefinch/core';
import { View } from 'react-native';
import { SectionHeading } from '@/components/ui/layout/SectionHeading';
import { MarkedQuestion } from './MarkedQuestion';
import { useStyles } from './QuizResult.styles';

interface MarkedListProps {
  title: string;
  quiz: Artefact<'quiz'>;
  marks: Mark[];
}

export function MarkedList({ title, quiz, marks }: MarkedListProps) {
  const styles = useStyles();
  if (marks.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <View role="list" aria-label={title} style={styles.list}>
        {marks.map((mark) => (
          <MarkedQuestion key={mark.questionIndex} quiz={quiz} mark={mark} />
        ))}
      </View>
    </>
  );
}
