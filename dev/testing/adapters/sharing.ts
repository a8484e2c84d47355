import type { SharedFile, SharingAdapter } from '@/adapters/sharing/types';

export interface TestSharing extends SharingAdapter {
  sharedFiles: SharedFile[];
  sharedTexts: string[];
}

export function createTestSharing(): TestSharing {
  const sharedFiles: SharedFile[] = [];
  const sharedTexts: string[] = [];
  return {
    sharedFiles,
    sharedTexts,
    shareFile: async (file) => void sharedFiles.push(file),
    shareText: async (text) => void sharedTexts.push(text),
  };
}
