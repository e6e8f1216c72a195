import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinLink } from '@/components/Lessons/joinLink';
import { Text } from '@/components/ui/content/Text';
import { Chip } from '@/components/ui/controls/Chip';
import { Card } from '@/components/ui/layout/Card';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { apiUrl } from '@/config/apiUrl';
import { useCopy } from '@/hooks/useCopy';
import { useShare } from '@/hooks/useShare';
import { useStyles } from './Lesson.styles';
import { QrCode } from './QrCode';

function CodeTiles({ code }: { code: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const characters = code.split('');
  // Spaced out, so that a screen reader spells it.
  const label = t('lesson.code.label', { code: characters.join(' ') });

  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      {characters.map((character, place) => (
        <View key={place} style={styles.character}>
          <Text variant="display" tone="brand" centered maxFontSizeMultiplier={1.3}>
            {character}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function JoinCodeCard({ name, code }: { name: string; code: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const copy = useCopy();
  const share = useShare();
  const [isQrOpen, setQrOpen] = useState(false);
  const link = joinLink(apiUrl, code);

  return (
    <Card>
      <Text variant="small" tone="muted" centered>
        {t('lesson.code.title')}
      </Text>
      <CodeTiles code={code} />
      <View style={styles.actions}>
        <Chip
          icon="copy-outline"
          label={t('lesson.code.copy')}
          onPress={() => copy(code)}
          style={styles.action}
        />
        <Chip
          icon="share-outline"
          label={t('lesson.code.share')}
          onPress={() => share(name, t('lesson.code.invitation', { name, code, link }))}
          style={styles.action}
        />
        <Chip
          icon="qr-code-outline"
          label={t('lesson.qr.open')}
          onPress={() => setQrOpen(true)}
          style={styles.action}
        />
      </View>
      <Dialog
        visible={isQrOpen}
        title={t('lesson.qr.title', { name })}
        onClose={() => setQrOpen(false)}
      >
        <QrCode text={link} label={t('lesson.qr.label')} />
        <CodeTiles code={code} />
        <Text variant="small" tone="muted" centered selectable>
          {link}
        </Text>
      </Dialog>
    </Card>
  );
}
