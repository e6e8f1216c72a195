import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/content/Text';
import { Chip } from '@/components/ui/controls/Chip';
import { ChipStrip } from '@/components/ui/controls/ChipStrip';
import { starterBot, STARTERS } from '@/config/starters';
import { useToast } from '@/hooks/useToast';
import type { BotFormPart } from './useBotForm';

export function StarterChips({ form }: BotFormPart) {
  const { t } = useTranslation();
  const showToast = useToast();

  const startFrom = (bot: ReturnType<typeof starterBot>) => {
    const before = form.getValues();
    const fill = (values: typeof before) => form.reset(values, { keepDefaultValues: true });
    fill({ ...before, ...bot });
    if (before.name || before.subject || before.level) {
      showToast({
        message: t('editor.filledFrom', { name: bot.name }),
        action: { label: t('common.undo'), onPress: () => fill(before) },
      });
    }
  };

  return (
    <ChipStrip centered>
      <Text variant="smallMedium" tone="muted">
        {t('editor.startFrom')}
      </Text>
      {STARTERS.map(starterBot).map((bot) => (
        <Chip key={bot.name} label={bot.name} icon={bot.icon} onPress={() => startFrom(bot)} />
      ))}
    </ChipStrip>
  );
}
