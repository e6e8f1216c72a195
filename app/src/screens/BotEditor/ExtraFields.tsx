import { MAX_LENGTH } from '@lorefinch/core';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/content/Icon';
import { FormField } from '@/components/ui/fields/FormField';
import { Card } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { FadeIn } from '@/components/ui/motion/FadeIn';
import { useStyles } from './BotEditor.styles';
import type { BotFormPart } from './useBotForm';

const NAMES = ['goals', 'instructions'] as const;
const LIMITS = { goals: MAX_LENGTH.botGoals, instructions: MAX_LENGTH.instructions };

/** Folded away until the fields are asked for, hold something, or have a problem. */
export function ExtraFields({ form: { control, getValues } }: BotFormPart) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { errors } = useFormState({ control, name: NAMES });
  const [fold, setFold] = useState<'closed' | 'openFromStart' | 'opened'>(() =>
    getValues(NAMES).some(Boolean) ? 'openFromStart' : 'closed',
  );
  const faulty = NAMES.find((name) => errors[name]);
  if (faulty && fold === 'closed') setFold('opened');
  const isOpen = fold !== 'closed';

  return (
    <Card style={styles.extras}>
      <ListRow
        title={t('editor.extras')}
        aria-expanded={isOpen}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />}
        onPress={() => setFold(isOpen ? 'closed' : 'opened')}
      />
      {isOpen && (
        <FadeIn style={styles.extraFields}>
          {NAMES.map((name) => (
            <FormField
              key={name}
              control={control}
              name={name}
              label={t(`editor.${name}.label`)}
              placeholder={t(`editor.${name}.example`)}
              limit={LIMITS[name]}
              multiline
              // The fields unfold below the screen's edge, and the focus brings them into view.
              autoFocus={fold === 'opened' && name === (faulty ?? 'goals')}
            />
          ))}
        </FadeIn>
      )}
    </Card>
  );
}
