import 'jszip';

declare module 'jszip' {
  interface JSZipObject {
    /** Documented by jszip, but missing from its type declarations. */
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}
