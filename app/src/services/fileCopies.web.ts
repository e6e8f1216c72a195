export function deleteFileCopies(): void {
  // A browser reads picked files in place, and its downloads belong to the user.
}
