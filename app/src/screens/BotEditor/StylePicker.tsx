import { BOT_STYLES, type BotStyle } from '@lorefinch/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { ChoiceCard } from '@/components/ChoiceCard';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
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
