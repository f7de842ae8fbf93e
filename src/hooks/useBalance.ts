import { balanceOf } from '../domain/credits';
import { useRecords } from './useRecords';

export function useBalance(): number {
  return balanceOf(useRecords('ledger'));
}
