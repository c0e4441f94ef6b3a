import type { VNode } from 'preact';
import { Icon } from '../../parts/Icon';

interface SearchFormProps {
  action: string;
  label: string;
  typed?: string;
}

export function SearchForm({ action, label, typed }: SearchFormProps): VNode {
  return (
    <form class="lookup" role="search" action={action}>
      <label class="quiet" for="q">
        {label}
      </label>
      <input
        id="q"
        name="q"
        type="search"
        value={typed}
        maxLength={100}
        autocapitalize="none"
        autocomplete="off"
        spellcheck={false}
      />
      <button class="button" aria-label="Search">
        <Icon name="search" />
      </button>
    </form>
  );
}
