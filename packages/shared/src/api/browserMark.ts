/** The cookie which says that a user has kept personal data in this browser. */
export function browserMarkName(userId: string): string {
  return `nhip-kept-${userId}`;
}
