import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useStyles } from './Classwork.styles';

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
