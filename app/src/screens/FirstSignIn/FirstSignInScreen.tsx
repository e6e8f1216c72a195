import { yupResolver } from '@hookform/resolvers/yup';
import { MAX_LENGTH, userPatchSchema } from '@lorefinch/core';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FadeIn } from '@/components/FadeIn';
import { FormField } from '@/components/FormField';
import { Mark } from '@/components/Mark';
import { NeedsServer } from '@/components/NeedsServer';
import { Notice } from '@/components/Notice';
import { RolePicker } from '@/components/RolePicker';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useIsWide } from '@/hooks/useIsWide';
import { useSubmit } from '@/hooks/useSubmit';
import { useAppDispatch } from '@/store/hooks';
import { updateUser } from '@/store/session/sessionThunks';
import { useStyles } from './FirstSignIn.styles';

export function FirstSignInScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: yupResolver(userPatchSchema),
    defaultValues: { role: 'learner', goal: '' },
  });
  const { submit, isSubmitting, error } = useSubmit(form, (values) => dispatch(updateUser(values)));

  // Under the thumb on a phone, but next to the form in a wide window.
  const action = (
    <>
      <Notice message={error} />
      <Button label={t('profile.continue')} loading={isSubmitting} onPress={submit} />
    </>
  );

  return (
    <Screen narrow footer={!isWide && action} contentStyle={isWide && styles.centred}>
      <FadeIn style={styles.main}>
        <Mark size={48} />
        <Text role="heading" variant="display">
          {t('profile.firstQuestion')}
        </Text>
        <NeedsServer to="save" />
        <Controller
          control={form.control}
          name="role"
          render={({ field }) => <RolePicker value={field.value} onChange={field.onChange} />}
        />
        <Card>
          <FormField
            control={form.control}
            name="goal"
            label={t('profile.optionalGoal')}
            placeholder={t('profile.goalExample')}
            hint={t('profile.firstGoalHint')}
            limit={MAX_LENGTH.goal}
            enterKeyHint="done"
            onSubmitEditing={submit}
          />
        </Card>
        {isWide && action}
      </FadeIn>
    </Screen>
  );
}
