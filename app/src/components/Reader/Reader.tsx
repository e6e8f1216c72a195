import type { Artefact } from '@lorefinch/core';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RichText } from '@/components/RichText/RichText';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Header } from '@/components/ui/layout/Header';
import { Screen, type ScreenScroller } from '@/components/ui/layout/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCopy } from '@/hooks/useCopy';
import { useSaveAsNote } from '@/hooks/useSaveAsNote';
import { useShare } from '@/hooks/useShare';

interface ReaderProps {
  artefact: Artefact<'summary' | 'steps'>;
  /** All of it below the title, as it is copied, shared and saved. */
  markdown: string;
  footer?: ReactNode;
  scrollRef?: Ref<ScreenScroller>;
  children: ReactNode;
}

/** The screen around an artefact that is read. */
export function Reader({
  artefact: { type, title, botId },
  markdown,
  footer,
  scrollRef,
  children,
}: ReaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const copy = useCopy();
  const share = useShare();
  const text = `## ${title}\n\n${markdown}`;
  const bookmark = useSaveAsNote({ botId, text });

  const header = (
    <Header
      title={t(`reader.${type}`)}
      onBack={() => navigation.goBack()}
      trailing={
        <>
          <IconButton {...bookmark} size={22} />
          <IconButton
            icon="copy-outline"
            size={22}
            label={t('reader.copy')}
            onPress={() => copy(text)}
          />
          <IconButton
            icon="share-outline"
            size={22}
            label={t('reader.share')}
            onPress={() => share(title, text)}
          />
        </>
      }
    />
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <View role="heading" aria-level={2}>
        <RichText inline variant="title" text={title} />
      </View>
      {children}
    </Screen>
  );
}
