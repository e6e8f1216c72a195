import { useCallback } from 'react';
import { failureText } from '@/i18n';
import { useFailureToast } from './useFailureToast';
import { useWithdrawToast } from './useToast';

/** Tells of a save that the device refused, until a later one succeeds. */
export function useSaveToast() {
  const withdrawToast = useWithdrawToast();
  const onSaved = useCallback(() => withdrawToast(failureText('storage')), [withdrawToast]);
  return { onSaved, onFailed: useFailureToast() };
}
