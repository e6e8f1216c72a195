import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { makeStyles, useTheme } from '@/theme';
import { RichText } from './RichText';

const FOLDED_HEIGHT = 176;
// Far more than a folded text shows, and little enough to draw while the list scrolls.
const FOLDED_LENGTH = 2_000;

/** Rich text, of which a long one shows only its start until it is asked for. */
export function FoldedText({ text }: { text: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [isTall, setTall] = useState(false);
  const [isOpen, setOpen] = useState(false);
  const isLong = isTall || text.length > FOLDED_LENGTH;

  return (
    <View>
      <View style={!isOpen && styles.folded}>
        <View onLayout={({ nativeEvent }) => setTall(nativeEvent.layout.height >= FOLDED_HEIGHT)}>
          <RichText variant="small" text={isOpen ? text : text.slice(0, FOLDED_LENGTH)} />
        </View>
        {isLong && !isOpen && (
          <LinearGradient colors={[`${colors.card}00`, colors.card]} style={styles.fade} />
        )}
      </View>
      {isLong && (
        <Button
          variant="link"
          aria-expanded={isOpen}
          label={t(isOpen ? 'richText.showLess' : 'richText.showMore')}
          onPress={() => setOpen(!isOpen)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  folded: { maxHeight: FOLDED_HEIGHT, overflow: 'hidden' },
  fade: { position: 'absolute', bottom: 0, width: '100%', height: 40, pointerEvents: 'none' },
  toggle: { alignSelf: 'flex-start', marginStart: -space.sm },
}));
