import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';
import { Text } from '@/components/ui/content/Text';
import { IconButton } from '@/components/ui/controls/IconButton';
import { lazyModule } from '@/components/ui/lazy/lazyModule';
import { useCopy } from '@/hooks/useCopy';
import { toneColor, useTheme } from '@/theme';
import { flowing } from '../platform';
import { useStyles } from '../RichText.styles';
import { Sideways } from '../Sideways';

const useHighlighter = lazyModule(() => import('./highlight'));

interface CodeProps {
  language: string;
  source: string;
}

export function CodeBlock({ language, source }: CodeProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const copy = useCopy();
  return (
    <View {...flowing('ltr', styles.panel)}>
      <View style={styles.codeHead}>
        <Text variant="captionStrong" tone="muted">
          {language || t('richText.code')}
        </Text>
        <IconButton
          icon="copy-outline"
          size={18}
          tone="muted"
          label={t('richText.copyCode')}
          onPress={() => copy(source)}
        />
      </View>
      <Sideways holds="code">
        <Text variant="code" style={styles.code}>
          {language ? <Highlighted language={language} source={source} /> : source}
        </Text>
      </Sideways>
    </View>
  );
}

function Highlighted({ language, source }: CodeProps) {
  const { colors } = useTheme();
  const stretches = useHighlighter().module?.highlight(source, language);
  if (!stretches) return source;
  return stretches.map(({ text, tone }, index) => (
    <NativeText key={index} style={{ color: toneColor(colors, tone) }}>
      {text}
    </NativeText>
  ));
}
