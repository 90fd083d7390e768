export interface PickedFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
  text(): Promise<string>;
}

export interface Files {
  /** Opens the share sheet on a phone, and downloads in a browser. */
  share(file: {
    name: string;
    mimeType: string;
    content: string | Uint8Array<ArrayBuffer>;
  }): Promise<void>;
  pick(): Promise<PickedFile | undefined>;
}
