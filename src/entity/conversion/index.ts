export { getConversion } from './api/getConversion';
export { saveConversion } from './api/saveConversion';
export type { Conversion, NewConversion } from './model/conversion';
