import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PanZoom } from '@/components/ui/drawing/PanZoom/PanZoom';
import { Header } from '@/components/ui/layout/Header';
import { Modal } from '@/components/ui/overlays/Modal';
import { makeStyles } from '@/theme';

export function FullScreen({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();

  return (
    <Modal visible label={t('diagram.title')} onClose={onClose}>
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
