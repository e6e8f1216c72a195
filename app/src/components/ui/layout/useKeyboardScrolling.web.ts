import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

const TAB_STOPS = '[tabindex="0"], a[href], input, textarea';

/** Keys scroll only what has the focus, so a long text with no control in it becomes a tab stop. */
export function useKeyboardScrolling(): object | undefined {
  const { t } = useTranslation();
  const scrollerRef = useRef<HTMLElement>(null);
  const [isTabStop, setTabStop] = useState(false);

  const measure = () => {
    const scroller = scrollerRef.current;
    if (!scroller) return;
    setTabStop(scroller.scrollHeight > scroller.clientHeight && !scroller.querySelector(TAB_STOPS));
  };

  return {
    onLayout: ({ nativeEvent }: { nativeEvent: { target: HTMLElement } }) => {
      scrollerRef.current = nativeEvent.target;
      measure();
    },
    onContentSizeChange: measure,
    ...(isTabStop && { tabIndex: 0, role: 'group', 'aria-label': t('common.content') }),
  };
}
