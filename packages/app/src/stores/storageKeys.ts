/** Every AsyncStorage key that belongs to an account starts with this prefix. */
export function getUserStoragePrefix(userId: string): string {
  return `turncard:user:${userId}:`;
}
