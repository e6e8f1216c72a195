import { yupResolver } from '@hookform/resolvers/yup';
import { userPatchSchema, type UserPatch } from '@lorefinch/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSubmit } from '@/hooks/useSubmit';
import { useAppDispatch } from '@/store/hooks';
import { updateUser } from '@/store/session/sessionThunks';

/** The form in a setting's sheet. It outlives the sheet, so closing that by a slip loses no text. */
export function useSettingForm(saved: UserPatch) {
  const dispatch = useAppDispatch();
  const [isOpen, setOpen] = useState(false);
  const form = useForm({ resolver: yupResolver(userPatchSchema), values: saved });
  const submission = useSubmit(form, async (values) => {
    await dispatch(updateUser(values));
    setOpen(false);
  });

  const open = () => {
    form.clearErrors();
    setOpen(true);
  };

  return { form, isOpen, open, close: () => setOpen(false), ...submission };
}
