import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { Text } from '@/components/ui/content/Text';
import { Button } from '@/components/ui/controls/Button';
import { TapGuard } from '@/components/ui/controls/TapGuard';
import { Screen, type ScreenScroller } from '@/components/ui/layout/Screen';
import { useReducedMotion } from '@/components/ui/motion/motion';
import { useShortcuts } from '@/hooks/useShortcuts';
import { makeStyles } from '@/theme';

interface QuestionScreenProps {
  header: ReactNode;
  /** Given once the question is answered. It brings up the way on. */
  feedback: ReactNode;
  nextLabel: string;
  onNext: () => void;
  children: ReactNode;
}

export function QuestionScreen({
  header,
  feedback,
  nextLabel,
  onNext,
  children,
}: QuestionScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStill = useReducedMotion();
  const scroller = useRef<ScreenScroller>(null);
  // The page ends with the feedback, so this shows all of a short one and the top of a long one.
  const reveal = ({ nativeEvent }: LayoutChangeEvent) =>
    scroller.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isStill });

  useShortcuts({ Enter: onNext });

  const footer = feedback ? (
    <Button label={nextLabel} onPress={onNext} />
  ) : (
    <View style={styles.hint}>
      <Text variant="small" tone="muted" centered>
        {t('quiz.choose')}
      </Text>
    </View>
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scroller}>
      {children}
      {feedback ? <TapGuard onLayout={reveal}>{feedback}</TapGuard> : null}
    </Screen>
  );
}

const useStyles = makeStyles(({ size }) => ({
  hint: { minHeight: size.control, justifyContent: 'center' },
}));
