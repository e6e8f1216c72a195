import { yupResolver } from '@hookform/resolvers/yup';
import { MAX_LENGTH, notePatchSchema } from '@lorefinch/core';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { Input } from '@/components/ui/fields/Input';
import { LengthCounter } from '@/components/ui/fields/LengthCounter';
import { useLateFocus } from '@/components/ui/fields/useLateFocus';
import { Card } from '@/components/ui/layout/Card';
import { Notice } from '@/components/ui/status/Notice';
import { useSubmit } from '@/hooks/useSubmit';
import { problemText } from '@/i18n';
import { makeStyles } from '@/theme';

interface NoteComposerProps {
  label: string;
  text: string;
  /** Gives a long text more room, and takes the focus. */
  isEditing?: boolean;
  onChangeText: (text: string) => void;
  onSave: (text: string) => Promise<void>;
  /** Stands beside the button that saves. */
  children?: ReactNode;
}

export function NoteComposer({
  label,
  text,
  isEditing,
  onChangeText,
  onSave,
  children,
}: NoteComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  const form = useForm({ resolver: yupResolver(notePatchSchema), values: { text } });
  const { submit, isSubmitting, error } = useSubmit(form, (note) => onSave(note.text));
  const problem = form.formState.errors.text?.message;
  const input = useLateFocus(isEditing);

  return (
    <Card style={[styles.card, isFocused && styles.focused]}>
      <Input
        multiline
        ref={input}
        aria-label={label}
        aria-invalid={problem !== undefined}
        placeholder={label}
        value={text}
        onChangeText={onChangeText}
        onFocusChange={setFocused}
        style={[styles.input, isEditing && styles.tall]}
      />
      <Notice message={problem === undefined ? error : problemText(problem)} />
      <View style={styles.actions}>
        <LengthCounter text={text} limit={MAX_LENGTH.note} />
        {children}
        <Button
          small
          label={t('notes.save')}
          disabled={text.trim() === ''}
          loading={isSubmitting}
          onPress={submit}
        />
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space, typography, outlined }) => ({
  card: { ...outlined, gap: space.sm, paddingVertical: space.md },
  focused: { borderColor: colors.brandText },
  input: {
    ...typography.body,
    minHeight: 72,
    maxHeight: 144,
    padding: 0,
    textAlignVertical: 'top',
  },
  tall: { minHeight: 216, maxHeight: 216 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
}));
