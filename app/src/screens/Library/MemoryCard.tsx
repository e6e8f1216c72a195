import { MEMORY_EVERY_MESSAGES, type Bot } from '@lorefinch/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FoldedText } from '@/components/RichText/FoldedText';
import { PrivacyLine } from '@/components/ui/content/PrivacyLine';
import { Text } from '@/components/ui/content/Text';
import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { CardHeading } from '@/components/ui/layout/CardHeading';
import { ClearMemory } from './ClearMemory';
import { useStyles } from './Library.styles';
import { MemoryForm } from './MemoryForm';

export function MemoryCard({ bot }: { bot: Bot }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isEditing, setEditing] = useState(false);
  const edit = () => setEditing(true);
  const showsMemory = !isEditing && bot.memorySummary !== '';

  return (
    <>
      <Card>
        <CardHeading
          icon="sparkles"
          title={t('library.memory.title')}
          link={showsMemory ? { label: t('library.memory.edit'), onPress: edit } : undefined}
        />
        {isEditing && <MemoryForm bot={bot} onClose={() => setEditing(false)} />}
        {showsMemory && (
          <>
            <FoldedText text={bot.memorySummary} />
            <ClearMemory botId={bot.id} />
          </>
        )}
        {!isEditing && !showsMemory && (
          <>
            <Text variant="small" tone="muted">
              {t('library.memory.empty')}
            </Text>
            <Button
              small
              variant="tint"
              icon="create-outline"
              label={t('library.memory.add')}
              onPress={edit}
              style={styles.atStart}
            />
          </>
        )}
      </Card>
      <PrivacyLine message={t('library.memory.about', { messages: MEMORY_EVERY_MESSAGES })} />
    </>
  );
}
