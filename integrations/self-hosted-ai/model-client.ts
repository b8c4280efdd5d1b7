import { z } from 'zod';

interface ModelServer {
  /** The URL that `/chat/completions` is appended to. */
  baseUrl: string;
  model: string;
  apiKey: string | undefined;
}

interface Completion<Result> {
  systemPrompt: string;
  userMessage: string;
  resultSchema: z.ZodType<Result>;
}

export interface ModelClient {
  requestCompletion: <Result>(completion: Completion<Result>, signal: AbortSignal) => Promise<Result>;
  requestTranscription: (audio: File, signal: AbortSignal) => Promise<string>;
}

const completionResponseSchema = z.object({
  choices: z.tuple([z.object({ message: z.object({ content: z.string() }) })]),
});
const transcriptionResponseSchema = z.object({ text: z.string() });

/** Omits `maxLength`, which a grammar expands to one rule per character. The result is validated afterwards. */
function buildJsonSchema(schema: z.ZodType): object {
  return z.toJSONSchema(schema, { override: ({ jsonSchema }) => void delete jsonSchema.maxLength });
}

/** A client of the OpenAI-compatible HTTP API. It follows no redirect, so it reaches no host but that of `baseUrl`. */
export function createModelClient({ baseUrl, model, apiKey }: ModelServer): ModelClient {
  async function sendRequest(path: string, body: Blob | FormData, signal: AbortSignal): Promise<unknown> {
    const url = baseUrl.replace(/\/+$/, '') + path;
    const headers = apiKey === undefined ? undefined : { authorization: `Bearer ${apiKey}` };
    const response = await fetch(url, { method: 'POST', headers, body, signal, redirect: 'error' });
    if (!response.ok) throw new Error(`The model server responded to ${path} with status ${response.status}`);
    return response.json();
  }

  return {
    async requestCompletion({ systemPrompt, userMessage, resultSchema }, signal) {
      const request = {
        model,
        messages: [
          { role: 'system', content: systemPrompt },
          { role: 'user', content: userMessage },
        ],
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'result', strict: true, schema: buildJsonSchema(resultSchema) },
        },
      };
      const body = new Blob([JSON.stringify(request)], { type: 'application/json' });
      const { choices } = completionResponseSchema.parse(await sendRequest('/chat/completions', body, signal));
      return resultSchema.parse(JSON.parse(choices[0].message.content));
    },

    async requestTranscription(audio, signal) {
      const form = new FormData();
      form.set('model', model);
      form.set('file', audio);
      return transcriptionResponseSchema.parse(await sendRequest('/audio/transcriptions', form, signal)).text;
    },
  };
}
