import { isNativeError } from 'node:util/types';

const MAX_MESSAGE_LENGTH = 500;
const STACK_FRAME_PATTERN = /^ +at .+$/gm;

type SerializedError = {
  type: string;
  message: string;
  stack: string;
  code?: unknown;
  cause?: SerializedError;
};

/**
 * Returns the loggable fields of `error`. Libraries put request data in other properties and in
 * later message lines (drizzle appends the query's parameters), so both are dropped.
 */
export function serializeError(error: Error): SerializedError {
  const [firstLine = ''] = error.message.split('\n', 1);
  return {
    type: error.name,
    message: firstLine.slice(0, MAX_MESSAGE_LENGTH),
    stack: error.stack?.match(STACK_FRAME_PATTERN)?.join('\n') ?? '',
    code: 'code' in error ? error.code : undefined,
    cause: isNativeError(error.cause) ? serializeError(error.cause) : undefined,
  };
}
