import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../content/Text';
import { IconButton } from '../../controls/IconButton';
import { useStyles } from './Sheet.styles';

export function SheetHead({ title, onClose }: { title: string; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.head}>
      <View style={styles.grip} />
      <View style={styles.titleRow}>
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
    </View>
  );
}
