// In a browser, gestures and the keyboard need no root.
export { Fragment as PlatformRoots } from "react";
