import type { RawReply, RawRequest } from "../api/client";

export interface Transfer extends RawRequest {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(fraction: number): void;
}

/** One user's files on a phone or in a browser. Their bytes never pass through JavaScript. */
export interface FileStore {
  /** Copies a picker's temporary file to where it outlasts a restart. */
  keep(key: string, pickedUri: string): Promise<void>;
  /** The server has it now, so the system may take its space back. */
  markSent(key: string): Promise<void>;
  /** An address that an image can show, unless the file is not here. */
  uriOf(key: string): Promise<string | undefined>;
  upload(key: string, transfer: Transfer): Promise<RawReply>;
  /** Stores the body of a success, and answers 204 for it. Only a thumbnail has no known `size`. */
  download(key: string, transfer: Transfer, size?: number): Promise<RawReply>;
  keys(): Promise<string[]>;
  remove(key: string): Promise<void>;
}
