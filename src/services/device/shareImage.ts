import { shareAsync } from 'expo-sharing';

import { getSandboxFile } from './fileStore';

export async function shareImage(path: string): Promise<void> {
  await shareAsync(getSandboxFile(path).uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
}
