import { formatDateTime } from '@/domain/time';
import { useStore } from '@/state/store-context';

export function useFormatDateTime(): (timestamp: string) => string {
  const { device } = useStore();
  return (timestamp) => formatDateTime(timestamp, device.getTime());
}
