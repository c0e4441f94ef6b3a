import type { ComponentChildren, VNode } from 'preact';
import { useContext } from 'preact/hooks';
import { Visit } from '../visit';

interface PostFormProps {
  class: string;
  action: string;
  children: ComponentChildren;
}

/** Carries the token without which the desk refuses any post. */
export function PostForm({ children, ...form }: PostFormProps): VNode {
  return (
    <form method="post" noValidate {...form}>
      <input type="hidden" name="_csrf" value={useContext(Visit).formToken} />
      {children}
    </form>
  );
}
