import { z } from 'zod';

export const STORAGE_TYPES = ['ambient', 'chilled', 'frozen'] as const;
export type StorageType = (typeof STORAGE_TYPES)[number];
export const storageTypeSchema = z.enum(STORAGE_TYPES);

export const STORAGE_NAMES: Record<StorageType, string> = {
  ambient: 'Ambient',
  chilled: 'Chilled',
  frozen: 'Frozen',
};
