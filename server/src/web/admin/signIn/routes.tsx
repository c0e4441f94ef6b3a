import { codeSchema, emailSchema } from '@rumfa/contract';
import { z } from 'zod';
import type { Context } from '../../../context';
import {
  closeSession,
  openSession,
  requestReviewerCode,
} from '../../../features/desk';
import type { Routes } from '../../../http/app';
import { blankForm, refusedForm, typedIn } from '../../forms';
import { paths } from '../paths';
import { SESSION_COOKIE, cookieOptions, sessionTokenOf, show } from '../visit';
import { AddressPage, CodePage } from './SignInPages';

const addressSchema = z.object({ email: emailSchema });
const proofSchema = addressSchema.extend({ code: codeSchema });

/** Signing in leads only to a page of the desk. */
const nextSchema = z
  .string()
  .regex(/^\/admin[/?][\w/?=&%+-]*$/)
  .catch(paths.queue());

export function signInRoutes(app: Routes, ctx: Context): void {
  app.get(paths.signIn(), ({ query, reviewer }, reply) => {
    const next = nextSchema.parse(typedIn(query).next);
    return reviewer
      ? reply.redirect(next)
      : show(reply, <AddressPage form={{ ...blankForm, typed: { next } }} />);
  });

  app.post(paths.signIn(), async ({ body, ip }, reply) => {
    const { email, next, again } = typedIn(body);
    const typed = { email, next };
    try {
      await requestReviewerCode(ctx, addressSchema.parse(typed).email, ip);
      return show(reply, <CodePage form={{ ...blankForm, typed }} />);
    } catch (error) {
      const form = refusedForm(typed, error);
      const Page = again ? CodePage : AddressPage;
      return show(reply.status(form.status), <Page form={form} />);
    }
  });

  app.get(paths.code, (_request, reply) => reply.redirect(paths.signIn()));

  app.post(paths.code, async ({ body }, reply) => {
    const typed = typedIn(body);
    try {
      const { email, code } = proofSchema.parse(typed);
      const token = await openSession(ctx, email, code);
      return reply
        .setCookie(SESSION_COOKIE, token, cookieOptions(ctx))
        .redirect(nextSchema.parse(typed.next), 303);
    } catch (error) {
      const form = refusedForm(typed, error);
      return show(reply.status(form.status), <CodePage form={form} />);
    }
  });

  app.post(paths.signOut, async (request, reply) => {
    await closeSession(ctx, sessionTokenOf(request));
    return reply
      .clearCookie(SESSION_COOKIE, cookieOptions(ctx))
      .redirect(paths.signIn(), 303);
  });
}
