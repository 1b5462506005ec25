export const SPS_NAL_TYPE = 7;

const START_CODE_BYTES = 3;
const NAL_TYPE_MASK = 0x1f;
const FIRST_SLICE_NAL_TYPE = 1;
const LAST_SLICE_NAL_TYPE = 5;
const EMULATION_PREVENTION_BYTE = 3;

/** `payloadStart` is the offset after the header byte. `payloadEnd` is exclusive. */
export interface NalUnit {
  type: number;
  payloadStart: number;
  payloadEnd: number;
}

/** Returns the offset of the next 00 00 01, or `bytes.length` when there is none. */
function findStartCode(bytes: Uint8Array, fromOffset: number): number {
  for (let offset = bytes.indexOf(1, fromOffset + 2); offset !== -1; offset = bytes.indexOf(1, offset + 1)) {
    if (bytes[offset - 1] === 0 && bytes[offset - 2] === 0) return offset - 2;
  }
  return bytes.length;
}

/** Parameter sets precede the first slice, so this never scans picture data. */
export function findNalUnitsBeforeSlices(accessUnit: Uint8Array): NalUnit[] {
  const nalUnits: NalUnit[] = [];
  let headerOffset = findStartCode(accessUnit, 0) + START_CODE_BYTES;
  while (headerOffset < accessUnit.length) {
    const type = accessUnit[headerOffset] & NAL_TYPE_MASK;
    if (type >= FIRST_SLICE_NAL_TYPE && type <= LAST_SLICE_NAL_TYPE) break;

    const payloadStart = headerOffset + 1;
    const nextStartCodeOffset = findStartCode(accessUnit, payloadStart);
    // Zero bytes before a start code are padding, or the first byte of its four-byte form.
    let payloadEnd = nextStartCodeOffset;
    while (payloadEnd > payloadStart && accessUnit[payloadEnd - 1] === 0) payloadEnd--;
    nalUnits.push({ type, payloadStart, payloadEnd });
    headerOffset = nextStartCodeOffset + START_CODE_BYTES;
  }
  return nalUnits;
}

/** Converts a NAL unit's payload to its raw byte sequence payload (RBSP). */
export function removeEmulationPrevention(payload: Uint8Array): Uint8Array {
  return payload.filter(
    (byte, index) => !(byte === EMULATION_PREVENTION_BYTE && payload[index - 1] === 0 && payload[index - 2] === 0),
  );
}

export function addEmulationPrevention(rbsp: Uint8Array): Uint8Array {
  const payload: number[] = [];
  for (const byte of rbsp) {
    if (byte <= EMULATION_PREVENTION_BYTE && payload.at(-1) === 0 && payload.at(-2) === 0) {
      payload.push(EMULATION_PREVENTION_BYTE);
    }
    payload.push(byte);
  }
  return Uint8Array.from(payload);
}
