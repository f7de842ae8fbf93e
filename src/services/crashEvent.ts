import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { pick } from 'es-toolkit';

const ERROR_NAME = /^([A-Z]\w*)?(Error|Exception|Rejection|Refusal)$/;
const CODE_NAME = /^[\w$.<>?#]+$/;
const BUNDLE_FILE = /\.(js|bundle|jsbundle|hbc)$/;
const QUERY_OR_FRAGMENT = /[?#].*/s;

/** A stack starts with the error's message, so a line of the user's text can be taken for a frame. */
function codeFrames(frames: StackFrame[] = []): StackFrame[] {
  return frames.flatMap((frame) => {
    const filename = frame.filename?.replace(QUERY_OR_FRAGMENT, '') ?? '';
    if (!BUNDLE_FILE.test(filename) || frame.colno === undefined) return [];
    const name = CODE_NAME.test(frame.function ?? '') ? frame.function : undefined;
    return { ...pick(frame, ['lineno', 'colno', 'in_app', 'platform']), filename, function: name };
  });
}

function withoutMessage({ type = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_NAME.test(type) ? type : 'Error',
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: { frames: codeFrames(stacktrace?.frames) },
  };
}

/** Builds the event anew from what describes the code and the device. Any message may quote the user, so none is kept. */
export function withoutUserData(event: ErrorEvent): ErrorEvent {
  const os = event.contexts?.os;
  return {
    ...pick(event, [
      'type',
      'event_id',
      'timestamp',
      'level',
      'platform',
      'release',
      'dist',
      'environment',
      'sdk',
      'debug_meta',
    ]),
    contexts: { os: os && pick(os, ['name', 'version']) },
    exception: { values: event.exception?.values?.map(withoutMessage) },
  };
}
