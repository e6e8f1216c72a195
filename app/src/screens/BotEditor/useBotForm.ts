import { yupResolver } from '@hookform/resolvers/yup';
import {
  BOT_COLOURS,
  botInputSchema,
  type Bot,
  type BotInput,
  type BotPatch,
} from '@lorefinch/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { starterBot, type Starter } from '@/config/starters';
import { selectBots } from '@/store/bots/botsSlice';
import { createBot, updateBot } from '@/store/bots/botsThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsTeacher } from '@/store/session/sessionSlice';

/** Sending only what was edited leaves alone what another device has changed meanwhile. */
function editedFields(before: BotInput, after: BotInput): BotPatch {
  const entries = Object.entries(after);
  return Object.fromEntries(
    entries.filter(([name, value]) => before[name as keyof BotInput] !== value),
  );
}

export function useBotForm(bot: Bot | undefined, starter: Starter | undefined) {
  const dispatch = useAppDispatch();
  // Each new bot starts on the next colour, which keeps a list of them easy to tell apart.
  const colour = useAppSelector(
    (state) => BOT_COLOURS[selectBots(state).length % BOT_COLOURS.length],
  );
  const isTeacher = useAppSelector(selectIsTeacher);
  const [savedId, setSavedId] = useState(bot?.id);
  // One id for every try, so that a save whose answer was lost can't make a second bot.
  const [newId] = useState(randomUUID);
  const [defaultValues, setDefaultValues] = useState(() =>
    botInputSchema.cast(
      bot ?? (starter ? starterBot(starter) : { name: '', subject: '', style: 'simple', colour }),
    ),
  );
  const form = useForm({ resolver: yupResolver(botInputSchema), defaultValues });

  const save = async (values: BotInput) => {
    const saved = await dispatch(
      savedId
        ? updateBot(savedId, editedFields(defaultValues, values))
        : createBot({ ...values, id: newId }),
    );
    // The form stays open if some of its material fails.
    setSavedId(saved.id);
    setDefaultValues(values);
    form.reset(values, { keepValues: true, keepIsSubmitted: true });
    return saved;
  };

  return { form, save, savedId, isTeacher };
}

export interface BotFormPart {
  form: ReturnType<typeof useBotForm>['form'];
}
