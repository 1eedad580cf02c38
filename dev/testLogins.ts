export interface TestLogin {
  email: string;
  description: string;
}

export const TEST_LOGINS = {
  owner: { email: 'owner@example.com', description: 'Paid owner, halfway through a kitchen' },
  cohomeowner: { email: 'partner@example.com', description: 'Co-homeowner of the same home' },
  contractor: { email: 'contractor@example.com', description: 'Contractor on the kitchen' },
  freeOwner: { email: 'free@example.com', description: 'Free owner with an empty home' },
  newUser: { email: 'new@example.com', description: 'New user with no home' },
} satisfies Record<string, TestLogin>;
