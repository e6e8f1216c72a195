import { BOT_STYLES, type BotStyle } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { ChoiceCard } from '@/components/ui/controls/ChoiceCard';
import { makeStyles } from '@/theme';

const ICONS: Record<BotStyle, IconName> = {
  simple: 'sunny-outline',
  detailed: 'library-outline',
  visual: 'shapes-outline',
  quiz: 'help-circle-outline',
};

interface StyleChoicesProps {
  /** What a screen reader calls the whole group. */
  label: string;
  value: BotStyle | undefined;
  isBusy?: boolean;
  onChange: (style: BotStyle) => void;
}

/** The ways in which a bot can explain. */
export function StyleChoices({ label, value, isBusy, onChange }: StyleChoicesProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} aria-busy={isBusy} style={styles.choices}>
      {BOT_STYLES.map((option) => (
        <ChoiceCard
          key={option}
          chosen={option === value}
          onPress={() => onChange(option)}
          style={styles.choice}
        >
          <View style={styles.name}>
            <Icon name={ICONS[option]} size={18} tone="brand" />
            <Text variant="label">{t(`bots.styles.${option}.name`)}</Text>
          </View>
          <Text variant="caption" tone="muted">
            {t(`bots.styles.${option}.hint`)}
          </Text>
        </ChoiceCard>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: { flexGrow: 1, flexBasis: '40%' },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
}));
