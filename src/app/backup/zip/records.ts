// The records of a zip file, from PKWARE's APPNOTE.TXT: each is a signature, then little-endian numbers.

/** A 32-bit field holds this when its value is in a Zip64 field instead. */
export const SEE_ZIP64 = 0xffffffff;
export const ZIP64_FIELD_ID = 1;

export const STORED = 0;
export const DEFLATED = 8;

const FILE_FIELDS = {
  versionNeeded: 2,
  flags: 2,
  method: 2,
  modifiedAt: 4,
  crc: 4,
  packedSize: 4,
  size: 4,
  nameLength: 2,
  extraLength: 2,
};

/** Stands before each file's name and contents. */
export const fileHeader = defineRecord([0x50, 0x4b, 3, 4], FILE_FIELDS);

/** The directory, after the last file, has one of these for each. */
export const directoryEntry = defineRecord([0x50, 0x4b, 1, 2], {
  versionMadeBy: 2,
  ...FILE_FIELDS,
  commentLength: 2,
  disk: 2,
  attributes: 6,
  offset: 4,
});

export const extraFieldHeader = defineRecord([], { id: 2, length: 2 });

export const zip64Number = defineRecord([], { value: 8 });

export const zip64End = defineRecord([0x50, 0x4b, 6, 6], {
  remainingLength: 8,
  versionMadeBy: 2,
  versionNeeded: 2,
  disks: 8,
  countOnDisk: 8,
  count: 8,
  directorySize: 8,
  directoryOffset: 8,
});

export const zip64EndLocator = defineRecord([0x50, 0x4b, 6, 7], { disk: 4, offset: 8, diskCount: 4 });

/** Closes the file, but for a comment. */
export const end = defineRecord([0x50, 0x4b, 5, 6], {
  disks: 4,
  countOnDisk: 2,
  count: 2,
  directorySize: 4,
  directoryOffset: 4,
  commentLength: 2,
});

type ZipRecord<Field extends string> = {
  length: number;
  /** A field that is left out is zero. */
  encode(values: Partial<Record<Field, number>>): number[];
  /** Null when no whole record of this kind begins at `start`. */
  decode(bytes: Uint8Array, start?: number): Record<Field, number> | null;
};

/** `widths` gives each field's length in bytes, in order. */
function defineRecord<Field extends string>(
  signature: number[],
  widths: Record<Field, number>,
): ZipRecord<Field> {
  const fields = Object.keys(widths) as Field[];
  const length = fields.reduce((sum, field) => sum + widths[field], signature.length);

  return {
    length,

    encode(values) {
      const bytes = [...signature];
      for (const field of fields) {
        const value: number = values[field] ?? 0;
        for (let place = 0; place < widths[field]; place++)
          bytes.push(Math.floor(value / 256 ** place) % 256);
      }
      return bytes;
    },

    decode(bytes, start = 0) {
      const isHere = signature.every((byte, index) => bytes[start + index] === byte);
      if (!isHere || start + length > bytes.length) return null;

      const values = {} as Record<Field, number>;
      let position = start + signature.length;
      for (const field of fields) {
        values[field] = 0;
        for (let place = 0; place < widths[field]; place++) values[field] += bytes[position++] * 256 ** place;
      }
      return values;
    },
  };
}
