import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RichText } from '@/components/RichText/RichText';
import { Icon } from '@/components/ui/content/Icon';
import { makeStyles } from '@/theme';
import { VERDICT_ICONS, type Verdict } from './verdicts';

export function MarkedAnswer({ verdict, text }: { verdict: Verdict; text: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.answer}>
      <View accessible role="img" aria-label={t(`quiz.result.answer.${verdict}`)}>
        <Icon name={VERDICT_ICONS[verdict]} size={18} tone={verdict} />
      </View>
      <View style={styles.text}>
        <RichText inline variant="small" tone={verdict} text={text} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  answer: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
}));
