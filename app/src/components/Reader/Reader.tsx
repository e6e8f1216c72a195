import type { Artefact } from '@lorefinch/core';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useCopy } from '@/hooks/useCopy';
import { shareText } from '@/services/sharing';
import { makeStyles, space } from '@/theme';
import { RichText } from '../RichText/RichText';
import { SaveAsNote } from './SaveAsNote';

interface ReaderProps {
  artefact: Artefact<'summary' | 'steps'>;
  /** All of it below the title, as it is copied, shared and saved. */
  markdown: string;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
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
  const styles = useStyles();
  const foot = { paddingBottom: useBottomInset() + space.lg };
  const copy = useCopy();
  const text = `## ${title}\n\n${markdown}`;

  const share = async () => {
    if (!(await shareText(title, text))) copy(text);
  };

  const header = (
    <Header
      title={t(`reader.${type}`)}
      onBack={() => navigation.goBack()}
      trailing={
        <>
          <SaveAsNote botId={botId} text={text} />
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
            onPress={() => void share()}
          />
        </>
      }
    />
  );

  return (
    <Screen header={header} footer={footer} scroll={false}>
      <ScrollView ref={scrollRef} contentContainerStyle={[styles.page, !footer && foot]}>
        <View role="heading" aria-level={2}>
          <RichText inline variant="title" text={title} />
        </View>
        {children}
      </ScrollView>
    </Screen>
  );
}

const useStyles = makeStyles(() => ({
  page: { gap: space.md, paddingHorizontal: space.gutter, paddingVertical: space.sm },
}));
