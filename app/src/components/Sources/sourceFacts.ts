import { MAX_FILE_BYTES, MAX_FILE_PAGES, type Source, type SourceFormat } from '@lorefinch/core';
import type { IconName } from '@/components/ui/content/Icon';
import { failureText } from '@/i18n';
import { i18n } from '@/i18n/config';
import type { Upload } from '@/store/sources/uploadQueue';
import { pageRanges } from './pageRanges';

export const FILE_LIMITS = { megabytes: MAX_FILE_BYTES / 2 ** 20, pages: MAX_FILE_PAGES };

export const FORMAT_ICONS = {
  text: 'reader',
  pdf: 'document-text',
  docx: 'document-text',
  pptx: 'easel',
} as const satisfies Record<SourceFormat, IconName>;

export function extentOf({ format, pages, characters }: Source): string {
  if (pages === null) return i18n.t('sources.characters', { count: characters });
  return i18n.t(format === 'pptx' ? 'sources.slides' : 'sources.pages', { count: pages });
}

/** Says which pages the bot knows nothing of, if there are any. */
export function gapsOf({ format, textlessPages }: Source): string | undefined {
  if (textlessPages.length === 0) return undefined;
  return i18n.t(format === 'pptx' ? 'sources.textlessSlides' : 'sources.textlessPages', {
    count: textlessPages.length,
    ranges: pageRanges(textlessPages),
  });
}

export function statusOf({ state, sent = 0, failure }: Upload): string {
  if (failure?.reason) return i18n.t(`errors.reasons.${failure.reason}`, FILE_LIMITS);
  if (failure) return failureText(failure.code);
  if (state !== 'sending') return i18n.t(state === 'held' ? 'sources.held' : 'sources.queued');
  if (sent === 1) return i18n.t('sources.reading');
  return i18n.t('sources.uploading', { percent: Math.floor(sent * 100) });
}
