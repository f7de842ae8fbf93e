import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { Refusal } from '../../../src/types/refusal';

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
    }),
  ),
});

const END_OF_THINKING = '</think>';
const DECLINES = /\b(sorry|can['’]?t|cannot|unable|won['’]t|beklager|desværre|kan ikke)\b/i;

/** The JSON in a completion, also inside a code fence or after a preamble. A cut-off reply is never patched up. */
export function readReply<Reply>(completion: unknown, schema: z.ZodType<Reply>): Reply {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  if (!choice) throw new Refusal('reply_invalid');
  if (choice.message.refusal || choice.finish_reason === 'content_filter') throw new Refusal('model_refused');
  if (choice.finish_reason === 'length') throw new Refusal('reply_cut_off');

  const text = choice.message.content?.split(END_OF_THINKING).at(-1) ?? '';
  if (!text.includes('{')) throw new Refusal(DECLINES.test(text) ? 'model_refused' : 'reply_invalid');

  const [broken, json] = attempt<unknown, Error>(() =>
    JSON.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1)),
  );
  if (broken && text.split('{').length > text.split('}').length) throw new Refusal('reply_cut_off');
  const reply = schema.safeParse(json);
  if (!reply.success) throw new Refusal('reply_invalid');
  return reply.data;
}
