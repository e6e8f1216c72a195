import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/theme';
import { Header } from '../Header';
import { PanZoom } from '../PanZoom/PanZoom';

export function FullScreen({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const screen = use(NavigationContext);

  useEffect(() => screen?.addListener('blur', onClose), [screen, onClose]);

  return (
    <Modal
      aria-label={t('diagram.title')}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.page,
          { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        <Header title={t('diagram.title')} backKind="close" onBack={onClose} />
        <PanZoom>{children}</PanZoom>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({ page: { flex: 1, backgroundColor: colors.card } }));
