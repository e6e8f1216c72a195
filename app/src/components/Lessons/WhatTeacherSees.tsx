import { useTranslation } from 'react-i18next';
import { FactsCard } from '@/components/ui/content/FactsCard';

export function WhatTeacherSees() {
  const { t } = useTranslation();
  return (
    <>
      <FactsCard
        title={t('join.seen.title')}
        facts={[
          { icon: 'people-outline', text: t('join.seen.count') },
          { icon: 'stats-chart-outline', text: t('join.seen.average') },
          { icon: 'help-circle-outline', text: t('join.seen.questions') },
        ]}
      />
      <FactsCard
        title={t('join.unseen.title')}
        facts={[
          { icon: 'lock-closed-outline', text: t('join.unseen.chats') },
          { icon: 'eye-off-outline', text: t('join.unseen.identity') },
        ]}
      />
    </>
  );
}
