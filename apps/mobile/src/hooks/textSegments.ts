import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';

/** Lists the strings in `content` and in the `children` properties of its elements. */
export function listTextSegments(content: ReactNode): string[] {
  return Children.toArray(content).flatMap((child) =>
    isValidElement<PropsWithChildren>(child)
      ? listTextSegments(child.props.children)
      : String(child),
  );
}
