import { isLongerThan, lengthOf } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { Text } from '../content/Text';

const SHOWN_FROM = 0.8;

export const isNearLimit = (text: string, limit: number) =>
  isLongerThan(text.trim(), Math.floor(limit * SHOWN_FROM));

/** Shows nothing until the text nears its limit. */
export function LengthCounter({ text, limit }: { text: string; limit: number }) {
  const { t } = useTranslation();
  if (!isNearLimit(text, limit)) return null;

  const length = lengthOf(text.trim());
  const isOver = length > limit;
  return (
    <Text variant={isOver ? 'captionStrong' : 'caption'} tone={isOver ? 'wrong' : 'muted'}>
      {t('common.lengthCounter', { length, limit })}
    </Text>
  );
}
