import { useCallback } from 'react';
import { errorText } from '@/i18n/errorText';
import { useToast } from './useToast';

export function useFailureToast() {
  const showToast = useToast();
  return useCallback((error: unknown) => showToast({ message: errorText(error) }), [showToast]);
}
