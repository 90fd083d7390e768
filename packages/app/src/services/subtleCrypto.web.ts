/** Browsers have it only on HTTPS and localhost. */
export function subtleCrypto(): SubtleCrypto {
  return crypto.subtle;
}
