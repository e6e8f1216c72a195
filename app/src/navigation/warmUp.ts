import { plainText } from '@/components/RichText/plainText';
import { formatWhen } from '@/i18n';
import { BotList } from '@/screens/Home/BotList';
import { AppNavigator } from './AppNavigator';
import { TabNavigator } from './TabNavigator';

const STEPS = [
  // Naming an export runs its module, and the libraries under it.
  () => AppNavigator,
  () => TabNavigator,
  () => BotList,
  // A row's date and preview are slow the first time.
  () => formatWhen(new Date()),
  () => plainText('*Markdown*'),
];

/**
 * Spends the wait for the database on what Home would otherwise set up after it. Each step is a
 * task of its own, since a browser's worker needs a few turns of this thread to start.
 */
export async function warmUp() {
  for (const step of STEPS) {
    await new Promise((resolve) => setTimeout(resolve));
    step();
  }
}
