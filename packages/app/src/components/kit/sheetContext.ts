import { createContext } from "react";

/** True inside a `Sheet`, where a text input must tell the sheet about the keyboard. */
export const InSheet = createContext(false);
