import { BOT_STYLES, type BotStyle } from '@lorefinch/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { ChoiceCard } from '@/components/ui/controls/ChoiceCard';
import { Card } from '@/components/ui/layout/Card';
import { useStyles } from './BotEditor.styles';
import type { BotFormPart } from './useBotForm';

const ICONS: Record<BotStyle, IconName> = {
  simple: 'sunny-outline',
  detailed: 'library-outline',
  visual: 'shapes-outline',
  quiz: 'help-circle-outline',
};

export function StylePicker({ form: { control } }: BotFormPart) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, onChange } = useController({ control, name: 'style' }).field;

  return (
    <Card style={styles.styleCard}>
      <Text variant="label">{t('editor.style')}</Text>
      <View role="radiogroup" aria-label={t('editor.style')} style={styles.styleChoices}>
        {BOT_STYLES.map((option) => (
          <ChoiceCard
            key={option}
            chosen={option === value}
            onPress={() => onChange(option)}
            style={styles.styleChoice}
          >
            <View style={styles.styleName}>
              <Icon name={ICONS[option]} size={18} tone="brand" />
              <Text variant="label">{t(`bots.styles.${option}.name`)}</Text>
            </View>
            <Text variant="caption" tone="muted">
              {t(`bots.styles.${option}.hint`)}
            </Text>
          </ChoiceCard>
        ))}
      </View>
    </Card>
  );
}
