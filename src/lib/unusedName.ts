/** "Notes.pdf", or "Notes (2).pdf" where that is taken. Shared storage ignores case, so this does too. */
export function unusedName(name: string, takenNames: string[]): string {
  const taken = new Set(takenNames.map(fold));
  let candidate = name;
  for (let copy = 2; taken.has(fold(candidate)); copy++) {
    candidate = name.replace(/(\.[^.]*)?$/, ` (${copy})$&`);
  }
  return candidate;
}

function fold(name: string): string {
  return name.normalize().toLowerCase();
}
