import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Mark } from '../content/Mark';

/** The app's mark, for the moments before a screen's own shape is known. */
export function LoadingScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.screen}>
      <Mark size={88} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
