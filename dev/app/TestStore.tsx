import { THEMES } from '@lorefinch/app/src/theme/themes';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { VERDICTS, type Verdict } from './localBilling';

export interface StoreVisit {
  question: string;
  answer: (verdict: Verdict) => void;
}

const TITLE = 'Test store';

/** Stands where a store's payment sheet would: outside the app, and with one look of its own. */
export function TestStore({ question, answer }: StoreVisit) {
  return (
    <Modal transparent aria-label={TITLE} onRequestClose={() => answer('Cancel')}>
      <View style={styles.scrim}>
        <View style={styles.panel}>
          <Text role="heading" style={styles.title}>
            {TITLE}
          </Text>
          <Text style={styles.question}>{question}</Text>
          {VERDICTS.map((verdict) => (
            <Pressable
              key={verdict}
              role="button"
              onPress={() => answer(verdict)}
              style={({ pressed }) => [styles.button, pressed && styles.pressed]}
            >
              <Text style={styles.label}>{verdict}</Text>
            </Pressable>
          ))}
        </View>
      </View>
    </Modal>
  );
}

const { colors, radius, size, space, typography } = THEMES.dark;

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xxl,
    backgroundColor: colors.scrim,
  },
  panel: {
    width: '100%',
    maxWidth: size.narrowColumn,
    gap: space.sm,
    padding: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  title: { ...typography.heading, color: colors.text },
  question: { ...typography.small, marginBottom: space.sm, color: colors.text },
  button: {
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.brandTint,
  },
  pressed: { opacity: 0.6 },
  label: { ...typography.label, color: colors.brandText },
});
