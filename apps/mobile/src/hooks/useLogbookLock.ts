import { usePinLock } from '@downroute/client';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

const hashText = (text: string): Promise<string> => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);

export function useLogbookLock(): ReturnType<typeof usePinLock> {
  return usePinLock(hashText);
}
