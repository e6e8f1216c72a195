import { useCallback } from 'react';
import { useWithdrawToast } from '@/components/Toast';
import { failureText } from '@/i18n';
import { useFailureToast } from './useFailureToast';

/** Tells of a save that the device refused, until a later one succeeds. */
export function useSaveToast() {
  const withdrawToast = useWithdrawToast();
  const onSaved = useCallback(() => withdrawToast(failureText('storage')), [withdrawToast]);
  return { onSaved, onFailed: useFailureToast() };
}
