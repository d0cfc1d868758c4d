import type { PickedFile, TextFile } from './device';

/** A browser does not report when a download has finished reading its object URL. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export function saveFile({ name, mimeType, text }: TextFile): Promise<boolean> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  return Promise.resolve(true);
}

export function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}
