import { useCoinLedger } from './useCoinLedger';

/** The last known balance while offline; null until this phone has read one. */
export function useCoinBalance(): number | null {
  return useCoinLedger().balance;
}
