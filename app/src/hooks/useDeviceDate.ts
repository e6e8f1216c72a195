import { parseISO } from 'date-fns/parseISO';
import { useAppSelector } from '@/store/hooks';

/** Today by the device's clock. It renders again at midnight, so "Today" turns into "Yesterday". */
export const useDeviceDate = () => parseISO(useAppSelector((state) => state.usage.deviceDay));
