import { printAsync } from "expo-print";

/** Opens the system's print dialog for a whole HTML page. */
export async function printPage(html: string): Promise<void> {
  await printAsync({ html }).catch((error: Error & { code?: string }) => {
    // iOS rejects when the user closes the dialog.
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
  });
}
