import { MAX_LENGTH } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormField, onNext } from '@/components/ui/fields/FormField';
import { Card } from '@/components/ui/layout/Card';
import { useStyles } from './BotEditor.styles';
import type { BotFormPart } from './useBotForm';

export function BasicFields({ form: { control, setFocus } }: BotFormPart) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <FormField
        {...onNext(() => setFocus('subject'))}
        control={control}
        name="name"
        label={t('editor.name.label')}
        placeholder={t('editor.name.example')}
        limit={MAX_LENGTH.botName}
        autoCapitalize="words"
      />
      <View style={styles.pair}>
        <FormField
          {...onNext(() => setFocus('level'))}
          control={control}
          name="subject"
          label={t('editor.subject.label')}
          placeholder={t('editor.subject.example')}
          limit={MAX_LENGTH.subject}
          style={styles.half}
        />
        <FormField
          control={control}
          name="level"
          label={t('editor.level.label')}
          placeholder={t('editor.level.example')}
          limit={MAX_LENGTH.level}
          enterKeyHint="done"
          style={styles.half}
        />
      </View>
    </Card>
  );
}
