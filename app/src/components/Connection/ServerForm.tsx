import type { ComponentProps, ReactNode } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { Notice } from '@/components/ui/status/Notice';
import type { Submission } from '@/hooks/useSubmit';
import { NeedsServer } from './NeedsServer';

interface ServerFormProps extends ComponentProps<typeof NeedsServer> {
  submission: Submission;
  submitLabel: string;
  destructive?: boolean;
  children: ReactNode;
}

/** Fields that go to the server: a warning above them while offline, and the error and button below. */
export function ServerForm({
  to,
  submission: { submit, isSubmitting, error },
  submitLabel,
  destructive,
  children,
}: ServerFormProps) {
  return (
    <>
      <NeedsServer to={to} />
      {children}
      <Notice message={error} />
      <Button
        variant={destructive ? 'danger' : 'gradient'}
        label={submitLabel}
        loading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
