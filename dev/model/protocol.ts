import type { Cue, ModelRequest } from './script';

interface ChatRequest {
  messages: { role: string; content: string }[];
  response_format: { json_schema: { name: string; schema: object } };
}

export function readRequest(body: string): ModelRequest {
  const { messages, response_format: format } = JSON.parse(body) as ChatRequest;
  const from = (role: string): string => messages.find((message) => message.role === role)?.content ?? '';
  const { name, schema } = format.json_schema;
  return {
    task: name,
    instructions: from('system'),
    data: from('user'),
    schema: JSON.stringify(schema),
    body,
  };
}

export function replyText(reply: unknown): string {
  return typeof reply === 'string' ? reply : JSON.stringify(reply);
}

export function completionOf({ reply, refusal, finishReason = 'stop' }: Cue): object {
  const message = { role: 'assistant', content: refusal ? null : replyText(reply), refusal: refusal ?? null };
  return { object: 'chat.completion', choices: [{ index: 0, message, finish_reason: finishReason }] };
}
