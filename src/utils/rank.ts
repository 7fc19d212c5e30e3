/** Returns the index of `value` in `order`; absent values rank last. */
export function getRank<T>(order: readonly T[], value: T): number {
  const index = order.indexOf(value);
  return index === -1 ? order.length : index;
}
