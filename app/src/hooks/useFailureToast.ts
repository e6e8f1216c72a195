import { useCallback } from 'react';
import { useToast } from '@/components/Toast';
import { failureText } from '@/i18n';
import { toFailure } from '@/services/failure';

export function useFailureToast() {
  const showToast = useToast();
  return useCallback(
    (error: unknown) => showToast({ message: failureText(toFailure(error).code) }),
    [showToast],
  );
}
