import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function shareCsvFile(fileName: string, content: string): Promise<void> {
  // The file stays in the cache: on Android the receiving app reads it after the sheet closes.
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
