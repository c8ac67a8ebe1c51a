import { showErrorToast, showToast } from '../components/ui';

export async function copyText(text: string): Promise<void> {
  try {
    await navigator.clipboard.writeText(text);
    showToast('Copied');
  } catch {
    showErrorToast('Could not copy the text.');
  }
}
