export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const reordered = [...items];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  return reordered;
}
