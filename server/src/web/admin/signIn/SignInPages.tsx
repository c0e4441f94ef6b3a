import type { ComponentChildren, VNode } from 'preact';
import type { Form } from '../../forms';
import { Document } from '../../parts/Document';
import { FormErrors, TextField } from '../../parts/Field';
import { Headline } from '../../parts/Headline';
import { Wordmark } from '../parts/Frame';
import { PostForm } from '../parts/PostForm';
import { paths } from '../paths';

interface GateProps {
  form: Form;
  action: string;
  children: ComponentChildren;
}

function Gate({ form, action, children }: GateProps): VNode {
  return (
    <Document bundle="desk" title="Sign in · Rumfa desk">
      <main class="gate">
        <Wordmark />
        <PostForm class="card stack" action={action}>
          <input type="hidden" name="next" value={form.typed.next} />
          {children}
        </PostForm>
      </main>
    </Document>
  );
}

export function AddressPage({ form }: { form: Form }): VNode {
  return (
    <Gate form={form} action={paths.signIn()}>
      <Headline
        icon="shield"
        title="Operations desk"
        detail="Reviewers sign in with a code sent by e-mail."
      />
      <FormErrors form={form} beside={['email']} />
      <TextField
        form={form}
        name="email"
        label="Work e-mail"
        input={{ type: 'email', autocomplete: 'email', autofocus: true }}
      />
      <button class="button">Send code</button>
    </Gate>
  );
}

export function CodePage({ form }: { form: Form }): VNode {
  const { email = '', next } = form.typed;
  return (
    <Gate form={form} action={paths.code}>
      <Headline
        icon="mail"
        title="Check your e-mail"
        detail={`If ${email.trim()} is a reviewer’s address, a code is on its way.`}
      />
      <FormErrors form={form} beside={['code']} />
      <input type="hidden" name="email" value={email} />
      <TextField
        form={form}
        name="code"
        label="Code"
        hint="Use the newest one."
        input={{
          autocomplete: 'one-time-code',
          inputMode: 'numeric',
          autofocus: true,
        }}
      />
      <button class="button">Sign in</button>
      <div class="buttons">
        <button
          class="button small plain"
          formaction={paths.signIn()}
          name="again"
          value="yes"
        >
          Send a new code
        </button>
        <a class="button small plain" href={paths.signIn({ next })}>
          Change address
        </a>
      </div>
    </Gate>
  );
}
