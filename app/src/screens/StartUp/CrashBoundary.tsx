import { reloadAppAsync } from 'expo';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/controls/Button';
import { Screen } from '@/components/ui/layout/Screen';
import { EmptyState } from '@/components/ui/status/EmptyState';

function CrashScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="bandage-outline"
        title={t('startUp.crashed.title')}
        message={t('startUp.crashed.message')}
      >
        <Button small label={t('startUp.crashed.restart')} onPress={() => void reloadAppAsync()} />
      </EmptyState>
    </Screen>
  );
}

/** Offers a way on when a screen fails to render, in place of a blank page. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    return this.state.hasCrashed ? <CrashScreen /> : this.props.children;
  }
}
