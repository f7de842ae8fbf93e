import type { z } from 'zod';

/** One Cloud Function as both the app and the server know it. */
export interface Callable<Request extends z.ZodType = z.ZodType, Response extends z.ZodType = z.ZodType> {
  name: string;
  request: Request;
  response: Response;
  /** How long the app waits. The function itself gets a little longer. */
  timeoutMs: number;
}
