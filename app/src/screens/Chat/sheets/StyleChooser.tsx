import type { Bot, BotStyle } from '@lorefinch/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleChoices } from '@/components/Bots/StyleChoices';
import { NeedsServer } from '@/components/Connection/NeedsServer';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { Notice } from '@/components/ui/status/Notice';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { updateBot } from '@/store/bots/botsThunks';
import { useAppDispatch } from '@/store/hooks';

export function StyleChooser({ bot, onClose }: { bot: Bot; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [wanted, setWanted] = useState(bot.style);

  const change = useAction(async (style: BotStyle) => {
    setWanted(style);
    if (style !== bot.style) {
      await dispatch(updateBot(bot.id, { style }));
      showToast({ message: t('chat.styleChanged', { style: t(`bots.styles.${style}.name`) }) });
    }
    onClose();
  });

  return (
    <Dialog visible title={t('chat.changeStyle')} onClose={onClose}>
      <NeedsServer />
      <Notice message={change.error} />
      <StyleChoices
        label={t('chat.changeStyle')}
        value={change.isRunning ? wanted : bot.style}
        isBusy={change.isRunning}
        onChange={(style) => {
          if (!change.isRunning) change.run(style);
        }}
      />
    </Dialog>
  );
}
