import { lazyModule } from '../lazyModule';

export const useMathJax = lazyModule(() => import('./Drawing'));
