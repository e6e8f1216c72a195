import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleChoices } from '@/components/Bots/StyleChoices';
import { Text } from '@/components/ui/content/Text';
import { Card } from '@/components/ui/layout/Card';
import type { BotFormPart } from './useBotForm';

export function StylePicker({ form: { control } }: BotFormPart) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'style' }).field;

  return (
    <Card>
      <Text variant="label">{t('editor.style')}</Text>
      <StyleChoices label={t('editor.style')} value={value} onChange={onChange} />
    </Card>
  );
}
