/** The fonts that react-native-web gives all other text. */
export const SYSTEM_FONT: string | undefined =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';
