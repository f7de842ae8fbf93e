import { useCallback } from 'react';
import type { z } from 'zod';
import { useServices } from '../context/ServicesContext';
import { callFunction } from '../services/firebase/call';
import type { Callable } from '../types/callable';

export type Call = <Contract extends Callable>(
  contract: Contract,
  request: z.input<Contract['request']>,
) => Promise<z.output<Contract['response']>>;

/** Calls a Cloud Function. It throws only `Refusal`. */
export function useCall(): Call {
  const { functions } = useServices().firebase;
  return useCallback((contract, request) => callFunction(functions, contract, request), [functions]);
}
