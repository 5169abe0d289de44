import { z } from 'zod';

const HEAD_PREFIX = 'document/';
const PART_PREFIX = 'part/';

/** Where one part of a document is stored: the revision that wrote it, and how many slices it has. */
export const partAddressSchema = z.object({ name: z.string(), revision: z.number(), sliceCount: z.number() });
export type PartAddress = z.infer<typeof partAddressSchema>;

export function headKey(documentId: string): string {
  return HEAD_PREFIX + documentId;
}

export function partKeys(documentId: string, { name, revision, sliceCount }: PartAddress): string[] {
  const keys: string[] = [];
  for (let slice = 0; slice < sliceCount; slice++) {
    keys.push(`${PART_PREFIX}${documentId}/${name}/${revision}/${slice}`);
  }
  return keys;
}

/** The parts that these keys hold, the earliest revisions first. */
export function addressesOf(keys: string[]): PartAddress[] {
  const firstSlices = keys.filter((key) => key.endsWith('/0'));
  const addresses = firstSlices.map((first): PartAddress => {
    const [, , name, revision] = first.split('/');
    const sliceCount = keys.filter((key) => key.startsWith(first.slice(0, -1))).length;
    return { name, revision: Number(revision), sliceCount };
  });
  return addresses.sort((a, b) => a.revision - b.revision);
}

/** Set while a document is being created or deleted. Only then does a missing head mean that its files can go. */
export function disposableKey(documentId: string): string {
  return `${PART_PREFIX}${documentId}/disposable`;
}

export function isHeadKey(key: string): boolean {
  return key.startsWith(HEAD_PREFIX);
}

export function isPartKey(key: string): boolean {
  return key.startsWith(PART_PREFIX);
}

export function documentIdOf(key: string): string {
  return key.split('/', 2)[1];
}
