export interface FontReader {
  /** Resolves to the TrueType file of a bundled font, such as "Figtree-Bold". */
  readFont(fontName: string): Promise<Uint8Array>;
}
