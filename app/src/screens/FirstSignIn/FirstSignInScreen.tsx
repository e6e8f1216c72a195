import { yupResolver } from '@hookform/resolvers/yup';
import { MAX_LENGTH, userPatchSchema } from '@lorefinch/core';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RolePicker } from '@/components/Account/RolePicker';
import { NeedsServer } from '@/components/Connection/NeedsServer';
import { Mark } from '@/components/ui/content/Mark';
import { Text } from '@/components/ui/content/Text';
import { Button } from '@/components/ui/controls/Button';
import { FormField } from '@/components/ui/fields/FormField';
import { Card } from '@/components/ui/layout/Card';
import { Screen } from '@/components/ui/layout/Screen';
import { FadeIn } from '@/components/ui/motion/FadeIn';
import { Notice } from '@/components/ui/status/Notice';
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
  const isTeacher = useWatch({ control: form.control, name: 'role' }) === 'teacher';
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
            placeholder={t(isTeacher ? 'profile.teachingGoalExample' : 'profile.goalExample')}
            hint={t('profile.firstGoalHint')}
            limit={MAX_LENGTH.goal}
            multiline
          />
        </Card>
        {isWide && action}
      </FadeIn>
    </Screen>
  );
}
