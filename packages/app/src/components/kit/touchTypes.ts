export interface Touch {
  x: number;
  y: number;
  /** When the finger lifted, however busy the app was. */
  time: number;
  /** Only for a mouse, whose double-click speed is the user's own setting. */
  isSecondClick?: boolean;
}
