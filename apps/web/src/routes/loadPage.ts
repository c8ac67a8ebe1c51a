import type { ComponentType } from 'react';
import type { RouteObject } from 'react-router';

/** Returns a route's `lazy` value for the component that a page module exports as `name`. */
export function loadPage<Name extends string>(
  importModule: () => Promise<Record<Name, ComponentType>>,
  name: Name,
): RouteObject['lazy'] {
  return { Component: async () => (await importModule())[name] };
}
