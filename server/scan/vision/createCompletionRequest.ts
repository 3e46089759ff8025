import type { ChatCompletionCreateParamsNonStreaming } from 'openai/resources/chat/completions';

import { MODEL_OUTPUT_JSON_SCHEMA } from './modelOutputSchema';
import { createUserPrompt, SYSTEM_PROMPT } from './prompts';
import type { ScanInput } from '../ScanExtractor';

/** `input.image` must be a JPEG file. */
export function createCompletionRequest(
  model: string,
  input: ScanInput
): ChatCompletionCreateParamsNonStreaming {
  const imageUrl = `data:image/jpeg;base64,${input.image.toString('base64')}`;
  return {
    model,
    temperature: 0,
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'scan', strict: true, schema: MODEL_OUTPUT_JSON_SCHEMA },
    },
    messages: [
      { role: 'system', content: SYSTEM_PROMPT },
      {
        role: 'user',
        content: [
          { type: 'text', text: createUserPrompt(input) },
          { type: 'image_url', image_url: { url: imageUrl } },
        ],
      },
    ],
  };
}
