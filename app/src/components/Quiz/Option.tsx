import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { phraseWords } from '@/components/RichText/plainText';
import { RichText } from '@/components/RichText/RichText';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { Touchable } from '@/components/ui/controls/Touchable';
import { makeStyles } from '@/theme';
import { VERDICT_ICONS, type Verdict } from './verdicts';

const BADGE = 34;
// The icons' discs are this much smaller than their boxes on each side.
const DISC_INSET = 2;

interface OptionProps {
  letter: string;
  text: string;
  verdict: Verdict | undefined;
  disabled: boolean;
  onPress: () => void;
}

export function Option({ letter, text, verdict, disabled, onPress }: OptionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const words = useMemo(() => phraseWords(text), [text]);

  return (
    <Touchable
      aria-label={t(`quiz.option.${verdict ?? 'plain'}`, { letter, words })}
      disabled={disabled}
      onPress={onPress}
      style={[styles.option, verdict && styles[verdict]]}
    >
      {verdict ? (
        <Icon name={VERDICT_ICONS[verdict]} size={BADGE} tone={verdict} />
      ) : (
        <View style={styles.letter}>
          <Text variant="label">{letter}</Text>
        </View>
      )}
      <View style={styles.text}>
        <RichText inline text={text} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius, outlined, row }) => ({
  option: { ...row, ...outlined, paddingVertical: space.md - DISC_INSET },
  right: { borderColor: colors.right, backgroundColor: colors.rightTint },
  wrong: { borderColor: colors.wrong, backgroundColor: colors.wrongTint },
  letter: {
    minWidth: BADGE - 2 * DISC_INSET,
    minHeight: BADGE - 2 * DISC_INSET,
    margin: DISC_INSET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
  // A number or a Latin word stays beside its badge in a right-to-left question.
  text: { flex: 1, alignItems: 'flex-start' },
}));
