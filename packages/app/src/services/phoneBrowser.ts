/** The system of the phone in whose browser the web app runs. Undefined anywhere else. */
export const phoneBrowser: "android" | "ios" | undefined = undefined;
