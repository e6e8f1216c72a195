import type { ComponentProps } from 'react';
import { Header } from '@/components/ui/layout/Header';
import { OfflineLine } from './OfflineLine';

/** The header of a screen that shows the device's records, with a line when they may be behind. */
export function StatusHeader(props: ComponentProps<typeof Header>) {
  return (
    <>
      <Header {...props} />
      <OfflineLine />
    </>
  );
}
