import { reloadAppAsync } from 'expo';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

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
