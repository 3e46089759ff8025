import { useDatabaseQuery } from '~/shared/services';

import {
  CONVERT_INPUT_QUERY_KEY,
  getConvertInput,
  type ConvertInput,
} from '../api/convertInputQueries';

export function useConvertInput(): ConvertInput | null {
  return useDatabaseQuery(CONVERT_INPUT_QUERY_KEY, getConvertInput);
}
