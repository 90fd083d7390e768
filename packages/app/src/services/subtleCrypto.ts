import { subtle } from "react-native-quick-crypto";

/** WebCrypto's interface over native code: key derivation is far too slow in Hermes. */
export function subtleCrypto(): SubtleCrypto {
  return subtle as unknown as SubtleCrypto;
}
