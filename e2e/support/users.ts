import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { toCalendarDate } from '@/shared/domain/calendarDate';
import type { CalendarDate } from '@/shared/domain/calendarDate';

import { openAccount } from '../../dev/accounts/devAccount';
import type { DevAccount, HomeOptions } from '../../dev/accounts/devAccount';
import { createSession, findSignInCode } from '../../dev/accounts/devApi';
import type { PlanName } from '../../dev/accounts/devApi';
import { seedDemoHome } from '../../dev/demo';
import type { OnlineDemoContext } from '../../dev/demo/context';
import { API_URL } from './environment';

export interface UserOptions extends HomeOptions {
  /** Defaults to a new address. */
  email?: string;
  /** Defaults to `paid`. The demo home is built on the paid plan before this one applies. */
  plan?: PlanName;
  /** Defaults to `empty`. */
  home?: 'none' | 'empty' | 'demo';
  /** The day that the demo home's dates are relative to. */
  today?: CalendarDate;
  /** Uploads the demo home's inspiration photos. Defaults to true only for screenshots. */
  hasPinPhotos?: boolean;
}

export interface TestUser extends DevAccount {
  /** The addresses of the demo home's members. */
  emails: OnlineDemoContext['emails'];
  setPlan(plan: PlanName): Promise<void>;
}

export function createEmail(role = 'owner'): string {
  return `${role}.${randomUUID().slice(0, 8)}@example.com`;
}

export async function createUser({
  email = createEmail(),
  plan = 'paid',
  home = 'empty',
  today = toCalendarDate(Date.now()),
  hasPinPhotos,
  ...homeOptions
}: UserOptions = {}): Promise<TestUser> {
  const user: TestUser = {
    ...(await openAccount(API_URL, email, home === 'demo' ? 'paid' : plan)),
    emails: {
      owner: email,
      cohomeowner: createEmail('partner'),
      contractor: createEmail('contractor'),
    },
    async setPlan(nextPlan) {
      await createSession(API_URL, email, nextPlan);
    },
  };
  if (home !== 'none') {
    await user.createHome(homeOptions);
  }
  if (home === 'demo') {
    await seedDemoHome(user, today, user.emails, {
      hasPinPhotos: hasPinPhotos ?? test.info().project.name === 'screenshots',
    });
    await user.setPlan(plan);
  }
  return user;
}

/** Waits for a sign-in code to be mailed to `email`, and returns the latest one. */
export async function readSignInCode(email: string): Promise<string> {
  await expect.poll(() => findSignInCode(API_URL, email)).not.toBeNull();
  return (await findSignInCode(API_URL, email))?.code ?? '';
}
