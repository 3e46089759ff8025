import { z } from 'zod';

import { type ModelOutput, modelOutputSchema } from './modelOutputSchema';
import { ApiError } from '../../ApiError';

const choiceSchema = z.object({
  // Output cut off at the token limit arrives as a 200 with finish_reason=length.
  finish_reason: z.literal('stop'),
  message: z.object({ content: z.string() }),
});

const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

/** Returns the model's output from the body of a chat completion response. */
export function parseCompletion(body: string): ModelOutput {
  try {
    const [choice] = completionSchema.parse(JSON.parse(body)).choices;
    return modelOutputSchema.parse(JSON.parse(choice.message.content));
  } catch (error) {
    // A SyntaxError quotes its input, which is text from the photo, so only a path is reported.
    const location = error instanceof z.ZodError ? error.issues[0]?.path.join('.') : 'JSON syntax';
    throw new ApiError('invalid_model_output', `The model's output is invalid: ${location}`);
  }
}
