interface Fiber {
  memoizedProps: Record<string, unknown> | null;
  return: Fiber | null;
}

/**
 * Returns the nearest value of a React prop at or above element.
 * react-native-web drops phone-only props such as hitSlop, so only React's tree still has them.
 */
export function findProp<Value>(element: Element, name: string): Value | undefined {
  let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  while (fiber && fiber.memoizedProps?.[name] === undefined) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps?.[name] as Value | undefined;
}
