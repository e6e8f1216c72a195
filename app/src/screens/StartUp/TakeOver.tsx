import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/content/Text';
import { Button } from '@/components/ui/controls/Button';
import { askOtherTabsToYield } from '@/services/otherTabs';

const PATIENCE_MS = 4_000;

export function TakeOver() {
  const { t } = useTranslation();
  const [request, setRequest] = useState<'sent' | 'unanswered'>();

  useEffect(() => {
    if (request !== 'sent') return;
    const timer = setTimeout(() => setRequest('unanswered'), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [request]);

  const ask = () => {
    setRequest('sent');
    askOtherTabsToYield();
  };

  return (
    <>
      <Button
        small
        label={t('startUp.waitingForOtherTab.useHere')}
        loading={request === 'sent'}
        onPress={ask}
      />
      {request === 'unanswered' && (
        <Text role="status" variant="small" tone="muted" centered>
          {t('startUp.waitingForOtherTab.unanswered')}
        </Text>
      )}
    </>
  );
}
