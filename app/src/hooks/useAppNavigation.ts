import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { AppStackParamList } from '@/navigation/types';

/** Navigation for a part that isn't itself a screen. */
export const useAppNavigation = () => useNavigation<NavigationProp<AppStackParamList>>();

export function useGoHome() {
  const navigation = useAppNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
}
