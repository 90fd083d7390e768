/** For text that a library draws. A phone gives it the system font by itself. */
export const SYSTEM_FONT: string | undefined = undefined;
