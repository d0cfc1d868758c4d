import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { openConnection, switchToNewDatabase } from './database-file';
import type { Device } from './device';
import { pickFile, saveFile } from './files';
import { keepScreenAwake } from './keep-awake';

function triggerHaptic(): void {
  // Rejects on a device without a haptic motor, which must be silent.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}

export const expoDevice: Device = {
  openConnection,
  switchToNewDatabase,
  getTime: () => new Date(),
  createId: randomUUID,
  triggerHaptic,
  keepScreenAwake,
  saveFile,
  pickFile,
};
