/** What the stand-in does with a request in place of answering it by rule. */
export interface Cue {
  /** Only requests for this task, such as `summary` or `reading`. */
  task?: string;
  /** Only requests whose data, as JSON, holds this text. */
  contains?: string;
  /** Only so many times. Otherwise for as long as the script stands. */
  times?: number;
  /** Stays silent until the script is replaced: before the reply's headers, or in the middle of its body. */
  stall?: 'headers' | 'body';
  status?: number;
  retryAfterSeconds?: number;
  /** Sent as it is if it is a string, and otherwise as JSON. */
  reply?: unknown;
  finishReason?: string;
  refusal?: string;
}

/** The cues for all requests whose data holds `marker`. The first cue that fits is used. */
export interface Script {
  marker: string;
  cues: Cue[];
}

export interface ModelRequest {
  task: string;
  instructions: string;
  /** The user message: the question's data as JSON. */
  data: string;
  schema: string;
  /** The whole request as it arrived. */
  body: string;
}

export function holds({ data }: ModelRequest, text: string): boolean {
  return data.includes(JSON.stringify(text).slice(1, -1));
}

export function fits(cue: Cue, request: ModelRequest): boolean {
  return (
    cue.times !== 0 &&
    (cue.task ?? request.task) === request.task &&
    request.data.includes(cue.contains ?? '')
  );
}
