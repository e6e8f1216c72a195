import type { Artefact, Step } from '@lorefinch/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtefactGate } from '@/components/Artefacts/ArtefactGate';
import { Reader } from '@/components/Reader/Reader';
import { Text } from '@/components/ui/content/Text';
import { Button } from '@/components/ui/controls/Button';
import type { ScreenScroller } from '@/components/ui/layout/Screen';
import { useReducedMotion } from '@/components/ui/motion/motion';
import type { AppScreenProps } from '@/navigation/types';
import { StepRow } from './StepRow';

/** How much of the step before stays in view above a newly shown one. */
const LEAD_IN = 96;

const stepsMarkdown = (steps: Step[]) =>
  steps.map(({ title, text }, index) => `### ${index + 1}. ${title}\n\n${text}`).join('\n\n');

export function StepsScreen({ route, navigation }: AppScreenProps<'Steps'>) {
  const { artefactId, shown = 1 } = route.params;
  const show = (count: number) => navigation.setParams({ shown: count });
  return (
    <ArtefactGate artefactId={artefactId} type="steps">
      {(guide) => <Steps guide={guide} shownCount={shown} onShow={show} />}
    </ArtefactGate>
  );
}

interface StepsProps {
  guide: Artefact<'steps'>;
  shownCount: number;
  onShow: (count: number) => void;
}

function Steps({ guide, shownCount, onShow }: StepsProps) {
  const { t } = useTranslation();
  const isStill = useReducedMotion();
  const scrollRef = useRef<ScreenScroller>(null);
  const soughtIndex = useRef<number>(undefined);
  const { steps } = guide.payload;
  const hasMore = shownCount < steps.length;

  const showUpTo = (count: number) => {
    soughtIndex.current = shownCount;
    onShow(count);
  };

  // The page can scroll as far as a step only once that step has grown.
  const scrollIfSought = (index: number, top: number) => {
    if (index !== soughtIndex.current) return;
    soughtIndex.current = undefined;
    scrollRef.current?.scrollTo({ y: top - LEAD_IN, animated: !isStill });
  };

  const footer = hasMore && (
    <>
      <Button
        label={t('reader.showStep', { number: shownCount + 1 })}
        onPress={() => showUpTo(shownCount + 1)}
      />
      <Button variant="tint" label={t('reader.showAll')} onPress={() => showUpTo(steps.length)} />
    </>
  );

  return (
    <Reader artefact={guide} markdown={stepsMarkdown(steps)} footer={footer} scrollRef={scrollRef}>
      {steps.map((step, index) => (
        <StepRow
          key={index}
          {...step}
          number={index + 1}
          isShown={index < shownCount}
          onLayout={({ nativeEvent }) => scrollIfSought(index, nativeEvent.layout.y)}
        />
      ))}
      {hasMore && (
        <Text variant="small" tone="muted" centered>
          {t('reader.tryFirst')}
        </Text>
      )}
    </Reader>
  );
}
