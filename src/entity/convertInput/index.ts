export { saveConvertInput, type ConvertInput } from './api/convertInputQueries';
export { useConvertInput } from './model/useConvertInput';
