import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { makeStyles } from '@/theme';

export function SharedMark({ isFromTeacher }: { isFromTeacher?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.mark}>
      <Icon name={isFromTeacher ? 'school' : 'people'} size={14} tone="brand" />
      <Text variant="captionStrong" tone="brand" style={styles.shrink}>
        {t(isFromTeacher ? 'classwork.fromTeacher' : 'classwork.shared')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  mark: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrink: { flexShrink: 1 },
}));
