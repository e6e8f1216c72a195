import { MEMORY_EVERY_MESSAGES, type Bot } from '@lorefinch/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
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
        <View style={styles.heading}>
          <Icon name="sparkles" size={18} tone="brand" />
          <Text role="heading" aria-level={2} variant="label" style={styles.fill}>
            {t('library.memory.title')}
          </Text>
          {showsMemory && (
            <Button
              variant="link"
              label={t('library.memory.edit')}
              onPress={edit}
              style={styles.link}
            />
          )}
        </View>
        {isEditing && <MemoryForm bot={bot} onClose={() => setEditing(false)} />}
        {showsMemory && (
          <>
            <Text selectable variant="small">
              {bot.memorySummary}
            </Text>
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
      <View style={styles.about}>
        <Icon name="lock-closed-outline" size={16} tone="muted" />
        <Text variant="caption" tone="muted" style={styles.fill}>
          {t('library.memory.about', { messages: MEMORY_EVERY_MESSAGES })}
        </Text>
      </View>
    </>
  );
}
