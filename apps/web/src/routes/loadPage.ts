import { type ComponentType, lazy } from 'react';

/**
 * Returns the component that a page module exports as `name`. Unlike a route's `lazy` property, it loads the
 * module only when it renders, so a visitor who is sent to Sign in downloads no other page.
 */
export function loadPage<Name extends string>(
  importModule: () => Promise<Record<Name, ComponentType>>,
  name: Name,
): ComponentType {
  return lazy<ComponentType>(async () => ({ default: (await importModule())[name] }));
}
