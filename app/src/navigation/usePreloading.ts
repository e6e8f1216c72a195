import { useEffect } from 'react';
import { preloadSheet } from '@/components/ui/overlays/Sheet/Sheet';
import { afterDrawing } from '@/services/afterDrawing';
import { readChatsAhead } from '@/store/chat/threadThunks';
import { useAppDispatch } from '@/store/hooks';
import { preloadChat } from './ChatRoute';

/** Loads what other screens need once Home is drawn, so that Home never waits for it. */
export function usePreloading() {
  const dispatch = useAppDispatch();
  useEffect(() => {
    afterDrawing(() => {
      void preloadChat().then(preloadSheet);
      // A chat that couldn't be read now is read when it is opened.
      dispatch(readChatsAhead()).catch(() => undefined);
    });
  }, [dispatch]);
}
