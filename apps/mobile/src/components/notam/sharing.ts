import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { showErrorToast, showToast } from '../ui';

export async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  if (isCopied) showToast('Copied');
  else showErrorToast('Could not copy the text.');
}

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text }).catch(() =>
    showErrorToast('Could not share the text. Copy it instead.'),
  );
}
