import { useCallback } from 'react';
import { failureText } from '@/i18n';
import { toFailure } from '@/services/failure';
import { useToast } from './useToast';

export function useFailureToast() {
  const showToast = useToast();
  return useCallback(
    (error: unknown) => showToast({ message: failureText(toFailure(error).code) }),
    [showToast],
  );
}
