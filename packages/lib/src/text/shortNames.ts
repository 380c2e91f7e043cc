import { getFirstName } from "./names";

/** Returns a function that shortens any of `names` to its first name, unless another of `names` shares it. */
export function createNameShortener(names: readonly string[]): (name: string) => string {
  const countByFirstName = new Map<string, number>();
  for (const firstName of names.map(getFirstName)) {
    countByFirstName.set(firstName, (countByFirstName.get(firstName) ?? 0) + 1);
  }
  return (name) => {
    const firstName = getFirstName(name);
    return countByFirstName.get(firstName) === 1 ? firstName : name;
  };
}
