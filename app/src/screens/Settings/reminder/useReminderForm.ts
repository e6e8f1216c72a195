import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useIsVisible } from '@/hooks/useIsVisible';
import { formatTime } from '@/i18n';
import { reminders } from '@/services/reminders';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { reminderTimeChosen, selectReminderTime } from '@/store/preferences/preferencesSlice';
import { setReminder } from '@/store/reminder/reminderThunks';
import { dateOfTime } from '@/store/reminder/reminderTime';

const USUAL_TIME = '18:00';

export function useReminderForm() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isVisible = useIsVisible();
  const saved = useAppSelector(selectReminderTime);
  const [time, setTime] = useState(USUAL_TIME);
  const [isOpen, setOpen] = useState(false);
  const [isAllowed, setAllowed] = useState(true);
  const [hasAsked, setAsked] = useState(false);
  const isOn = saved !== null;
  const close = () => setOpen(false);

  // The permission can change in the system's settings while the app is away.
  useEffect(() => {
    if (isVisible) void reminders?.isAllowed().then(setAllowed);
  }, [isVisible]);

  const saving = useAction(async () => {
    const allowed = await dispatch(setReminder(time));
    setAllowed(allowed);
    setAsked(true);
    if (allowed) close();
  });

  const open = () => {
    setTime(saved ?? USUAL_TIME);
    saving.clearError();
    setOpen(true);
  };

  const turnOff = () => {
    dispatch(reminderTimeChosen(null));
    close();
  };

  const isRefused = !isAllowed && (isOn || hasAsked);
  let status = t('reminder.off');
  if (isOn) status = isRefused ? t('reminder.blocked') : formatTime(dateOfTime(saved));

  return { status, isOn, isRefused, time, setTime, isOpen, open, close, saving, turnOff };
}
