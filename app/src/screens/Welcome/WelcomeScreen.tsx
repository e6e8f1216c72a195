import { MIN_PASSWORD_LENGTH } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import {
  EMAIL_FIELD,
  NEW_PASSWORD_FIELD,
  PASSWORD_FIELD,
} from '@/components/Account/credentialFields';
import { ServerForm } from '@/components/Connection/ServerForm';
import { isJoinLink } from '@/components/Lessons/joinLink';
import { Mark } from '@/components/ui/content/Mark';
import { PrivacyLine } from '@/components/ui/content/PrivacyLine';
import { Text } from '@/components/ui/content/Text';
import { Button } from '@/components/ui/controls/Button';
import { SegmentedControl } from '@/components/ui/controls/SegmentedControl';
import { FormField, onNext } from '@/components/ui/fields/FormField';
import { Card } from '@/components/ui/layout/Card';
import { Screen } from '@/components/ui/layout/Screen';
import { FadeIn } from '@/components/ui/motion/FadeIn';
import { Notice } from '@/components/ui/status/Notice';
import { useIsShort } from '@/hooks/useIsShort';
import type { AuthScreenProps } from '@/navigation/types';
import { useAppSelector } from '@/store/hooks';
import { selectExpiredEmail } from '@/store/preferences/preferencesSlice';
import { MODES, useWelcomeForm } from './useWelcomeForm';
import { useStyles } from './Welcome.styles';

const HERO_SHARE_OF_HEIGHT = 0.37;

export function WelcomeScreen({ route, navigation }: AuthScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useSafeAreaFrame();
  const isRoomy = !useIsShort();
  const expiredEmail = useAppSelector(selectExpiredEmail);
  const isInvited = isJoinLink(route.path);
  // Nearly everyone who follows a teacher's link is new.
  const firstMode = isInvited && expiredEmail === null ? 'signUp' : 'signIn';
  const { form, mode, changeMode, submission } = useWelcomeForm(expiredEmail ?? '', firstMode);
  const isNew = mode === 'signUp';

  return (
    <Screen narrow>
      <FadeIn style={styles.main}>
        <View style={[styles.hero, isRoomy && { minHeight: height * HERO_SHARE_OF_HEIGHT }]}>
          <Mark size={isRoomy ? 88 : 48} />
          <Text role="heading" variant="wordmark" style={styles.name}>
            {t('common.appName')}
          </Text>
          <Text tone={isInvited ? 'brand' : 'muted'} centered>
            {t(isInvited ? 'account.invited' : 'account.tagline')}
          </Text>
        </View>
        {expiredEmail !== null && <Notice kind="info" message={t('account.sessionExpired')} />}
        <ServerForm to="signIn" submission={submission} submitLabel={t(`account.${mode}`)}>
          <SegmentedControl
            label={t('account.modes')}
            options={MODES}
            labelOf={(option) => t(`account.${option}`)}
            value={mode}
            onChange={changeMode}
          />
          <Card>
            <FormField
              {...EMAIL_FIELD}
              {...onNext(() => form.setFocus('password'))}
              control={form.control}
              name="email"
              label={t('account.email')}
              placeholder={t('account.emailExample')}
            />
            <FormField
              {...(isNew ? NEW_PASSWORD_FIELD : PASSWORD_FIELD)}
              control={form.control}
              name="password"
              label={t('account.password')}
              hint={isNew ? t('account.passwordHint', { min: MIN_PASSWORD_LENGTH }) : undefined}
              enterKeyHint="go"
              onSubmitEditing={submission.submit}
            />
            {!isNew && (
              <Button
                variant="link"
                label={t('account.forgotPassword')}
                onPress={() =>
                  navigation.navigate('ResetPassword', { email: form.getValues('email') })
                }
                style={styles.forgot}
              />
            )}
          </Card>
        </ServerForm>
      </FadeIn>
      <View>
        <PrivacyLine message={t('account.promise')} />
        <Button
          variant="link"
          label={t('privacy.link')}
          onPress={() => navigation.navigate('Privacy')}
          style={styles.privacy}
        />
      </View>
    </Screen>
  );
}
