import { Directory, File } from 'expo-file-system';

import type { PickedFile, TextFile } from './device';

/** The error codes with which the directory picker rejects when dismissed, on Android and iOS. */
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code);
}

export async function saveFile({ name, mimeType, text }: TextFile): Promise<boolean> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    directory.createFile(name, mimeType).write(text);
    return true;
  } catch (error) {
    if (isCancellation(error)) return false;
    throw error;
  }
}

export async function pickFile(): Promise<PickedFile | null> {
  // No MIME type filter: file providers report JSON under several types.
  const { result: file } = await File.pickFileAsync({ multipleFiles: false });
  return file && { byteCount: file.size, readText: () => file.text() };
}
