import { makeStyles } from '@/theme';
import { Mark } from '../content/Mark';
import { Loading } from './Loading';

/** The app's mark, for the moments before a screen's own shape is known. */
export function LoadingScreen() {
  const styles = useStyles();
  return (
    <Loading style={styles.screen}>
      <Mark size={88} />
    </Loading>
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
