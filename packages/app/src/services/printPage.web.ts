let lastFrame: HTMLIFrameElement | undefined;

/** expo-print would print the app's own screen, so the page gets a frame, in which no script runs. */
export function printPage(html: string): Promise<void> {
  // Some browsers return from `print` with the dialog still open, so a frame stays until the next.
  lastFrame?.remove();
  const frame = (lastFrame = document.createElement("iframe"));
  frame.sandbox.add("allow-same-origin", "allow-modals");
  frame.style.cssText = "position:fixed;width:0;height:0;border:0;visibility:hidden";
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.addEventListener("load", () => resolve(frame.contentWindow?.print()));
    document.body.append(frame);
  });
}
