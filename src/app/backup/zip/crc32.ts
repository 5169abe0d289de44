const POLYNOMIAL = 0xedb88320;

/** What a byte, and the lower and upper half of a 32-bit word, each do to the checksum. */
type Tables = { byte: Int32Array; lowerHalf: Int32Array; upperHalf: Int32Array };

let tables: Tables | undefined;

/**
 * Zip's checksum, continued from that of the bytes before. Without a JIT this loop is nearly all of a
 * backup's time, so it takes four bytes a step where libraries take one.
 */
export function crc32(bytes: Uint8Array, previous = 0): number {
  const { byte, lowerHalf, upperHalf } = (tables ??= buildTables());
  const aligned = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  const wordCount = aligned.length >>> 2;
  const words = new Int32Array(aligned.buffer, aligned.byteOffset, wordCount);

  let crc = ~previous;
  for (let index = 0; index < wordCount; index++) {
    crc ^= words[index];
    crc = lowerHalf[crc & 0xffff] ^ upperHalf[crc >>> 16];
  }
  for (let index = wordCount * 4; index < bytes.length; index++) {
    crc = byte[(crc ^ bytes[index]) & 0xff] ^ (crc >>> 8);
  }
  return ~crc >>> 0;
}

function buildTables(): Tables {
  const byte = new Int32Array(0x100).map((_, value) => {
    let crc = value;
    for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >>> 1) ^ POLYNOMIAL : crc >>> 1;
    return crc;
  });
  const afterByte = (crc: number): number => byte[crc & 0xff] ^ (crc >>> 8);
  const upperHalf = new Int32Array(0x10000).map((_, value) => afterByte(afterByte(value)));
  const lowerHalf = upperHalf.map((crc) => afterByte(afterByte(crc)));
  return { byte, lowerHalf, upperHalf };
}
