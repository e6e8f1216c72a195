import { MAX_LENGTH } from '@lorefinch/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { makeStyles } from '@/theme';
import type { DeckControl } from './useDeckForm';

const SIDES = ['front', 'back'] as const;

interface CardFieldsProps {
  control: DeckControl;
  index: number;
  canRemove: boolean;
  /** True during a save, which would leave out whatever is typed meanwhile. */
  isLocked: boolean;
  onRemove: (index: number) => void;
}

export const CardFields = memo(function CardFields({
  control,
  index,
  canRemove,
  isLocked,
  onRemove,
}: CardFieldsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const number = index + 1;
  const title = t('flashcards.editor.card', { number });

  return (
    <Card role="group" aria-label={title}>
      <View style={styles.head}>
        <Text variant="captionStrong" tone="muted">
          {title}
        </Text>
        <IconButton
          icon="trash-outline"
          size={20}
          tone="muted"
          label={t('flashcards.editor.remove', { number })}
          disabled={!canRemove || isLocked}
          onPress={() => onRemove(index)}
        />
      </View>
      {SIDES.map((side) => (
        <FormField
          key={side}
          control={control}
          name={`cards.${index}.${side}`}
          label={t(`flashcards.editor.${side}`)}
          limit={MAX_LENGTH.artefactPassage}
          readOnly={isLocked}
          multiline
        />
      ))}
    </Card>
  );
});

const useStyles = makeStyles(({ space }) => ({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -space.md,
    marginEnd: -space.md,
  },
}));
