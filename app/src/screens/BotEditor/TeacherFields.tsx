import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/content/Icon';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import type { BotFormPart } from './useBotForm';

interface TeacherFieldsProps extends BotFormPart {
  isPublished: boolean;
  onOpenLesson: () => void;
}

export function TeacherFields({ form, isPublished, onOpenLesson }: TeacherFieldsProps) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'hintsFirst' });
  // A class gets hints unless its teacher has turned them off.
  const isOn = field.value ?? true;
  const lesson = isPublished ? 'published' : 'unpublished';

  return (
    <ListCard>
      <ListRow
        icon="bulb-outline"
        title={t('editor.hints.title')}
        subtitle={t('editor.hints.about')}
        role="checkbox"
        aria-checked={isOn}
        onPress={() => field.onChange(!isOn)}
        trailing={
          <Icon
            name={isOn ? 'checkbox' : 'square-outline'}
            size={26}
            tone={isOn ? 'brand' : 'muted'}
          />
        }
      />
      <ListRow
        icon="people-outline"
        title={t(`editor.${lesson}.title`)}
        subtitle={t(`editor.${lesson}.about`)}
        onPress={onOpenLesson}
      />
    </ListCard>
  );
}
