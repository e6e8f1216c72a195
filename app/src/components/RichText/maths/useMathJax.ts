import { lazyModule } from '@/components/ui/lazy/lazyModule';

export const useMathJax = lazyModule(() => import('./Drawing'));
