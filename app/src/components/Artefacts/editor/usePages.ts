import { useState } from 'react';
import { useTranslation } from 'react-i18next';

// The fullest deck then has few enough pages for their chips to wrap on a wide screen.
const PAGE_SIZE = 40;

const startOfPage = (index: number) => index - (index % PAGE_SIZE);

/** Splits a list into pages, since a form with hundreds of fields is slow to draw and to type in. */
export function usePages(count: number, firstShown = 0) {
  const { t } = useTranslation();
  const [shownItem, showItem] = useState(firstShown > 0 ? firstShown : 0);
  const start = startOfPage(Math.min(shownItem, count - 1));
  const pages = Array.from({ length: Math.ceil(count / PAGE_SIZE) }, (_, page) => {
    const first = page * PAGE_SIZE;
    const range = { from: first + 1, to: Math.min(first + PAGE_SIZE, count) };
    return {
      key: String(first),
      label: t('library.editor.page', { ...range, count: range.to - first }),
    };
  });
  return { pages, start, end: start + PAGE_SIZE, showItem };
}
