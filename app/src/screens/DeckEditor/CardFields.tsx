import { MAX_LENGTH } from '@lorefinch/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemCard, type ItemProps } from '@/components/Artefacts/editor/ItemCard';
import { FormField } from '@/components/ui/fields/FormField';
import type { DeckControl } from './useDeckForm';

const SIDES = ['front', 'back'] as const;

interface CardFieldsProps extends ItemProps {
  control: DeckControl;
}

export const CardFields = memo(function CardFields({ control, ...item }: CardFieldsProps) {
  const { t } = useTranslation();
  return (
    <ItemCard type="flashcards" {...item}>
      {SIDES.map((side) => (
        <FormField
          key={side}
          control={control}
          name={`cards.${item.index}.${side}`}
          label={t(`flashcards.editor.${side}`)}
          limit={MAX_LENGTH.artefactPassage}
          readOnly={item.isLocked}
          multiline
        />
      ))}
    </ItemCard>
  );
});
