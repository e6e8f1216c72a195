import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { WhatTeacherSees } from '@/components/Lessons/WhatTeacherSees';
import { FactsCard } from '@/components/ui/content/FactsCard';
import { PrivacyLine } from '@/components/ui/content/PrivacyLine';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { SectionHeading } from '@/components/ui/layout/SectionHeading';

/** Opens from Settings, and from Welcome before there is an account. */
export function PrivacyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={t('privacy.title')} onBack={() => navigation.goBack()} />}>
      <FactsCard
        title={t('privacy.stored.title')}
        facts={[
          { icon: 'person-outline', text: t('privacy.stored.account') },
          { icon: 'chatbubbles-outline', text: t('privacy.stored.study') },
          { icon: 'document-text-outline', text: t('privacy.stored.material') },
          { icon: 'server-outline', text: t('privacy.stored.where') },
        ]}
      />
      <FactsCard
        title={t('privacy.model.title')}
        facts={[
          { icon: 'sparkles-outline', text: t('privacy.model.chat') },
          { icon: 'flag-outline', text: t('privacy.model.background') },
          { icon: 'eye-off-outline', text: t('privacy.model.never') },
        ]}
      />
      <FactsCard
        title={t('privacy.control.title')}
        facts={[
          { icon: 'create-outline', text: t('privacy.control.memory') },
          { icon: 'download-outline', text: t('privacy.control.export') },
          { icon: 'trash-outline', text: t('privacy.control.deletion') },
        ]}
      />
      <SectionHeading title={t('privacy.lessons')} />
      <WhatTeacherSees />
      <PrivacyLine message={t('account.promise')} />
    </Screen>
  );
}
