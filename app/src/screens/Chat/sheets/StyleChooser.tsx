import { BOT_STYLES, type Bot, type BotStyle } from '@lorefinch/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NeedsServer } from '@/components/Connection/NeedsServer';
import { Text } from '@/components/ui/content/Text';
import { ChoiceCard } from '@/components/ui/controls/ChoiceCard';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { Notice } from '@/components/ui/status/Notice';
import { useToast } from '@/hooks/useToast';
import { failureText } from '@/i18n';
import { toFailure, type FailureCode } from '@/services/failure';
import { updateBot } from '@/store/bots/botsThunks';
import { useAppDispatch } from '@/store/hooks';
import { makeStyles } from '@/theme';

export function StyleChooser({ bot, onClose }: { bot: Bot; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [{ saving, failure }, setChange] = useState<{ saving?: BotStyle; failure?: FailureCode }>(
    {},
  );

  const choose = async (style: BotStyle) => {
    if (saving) return;
    if (style === bot.style) {
      onClose();
      return;
    }
    setChange({ saving: style });
    try {
      await dispatch(updateBot(bot.id, { style }));
      showToast({ message: t('chat.styleChanged', { style: t(`bots.styles.${style}.name`) }) });
      onClose();
    } catch (error) {
      setChange({ failure: toFailure(error).code });
    }
  };

  return (
    <Dialog visible title={t('chat.changeStyle')} onClose={onClose}>
      <NeedsServer />
      <Notice message={failure && failureText(failure)} />
      <View
        role="radiogroup"
        aria-label={t('chat.changeStyle')}
        aria-busy={saving !== undefined}
        style={styles.choices}
      >
        {BOT_STYLES.map((style) => (
          <ChoiceCard
            key={style}
            chosen={style === (saving ?? bot.style)}
            onPress={() => void choose(style)}
          >
            <Text variant="label">{t(`bots.styles.${style}.name`)}</Text>
            <Text variant="caption" tone="muted">
              {t(`bots.styles.${style}.hint`)}
            </Text>
          </ChoiceCard>
        ))}
      </View>
    </Dialog>
  );
}

const useStyles = makeStyles(({ space }) => ({ choices: { gap: space.sm } }));
