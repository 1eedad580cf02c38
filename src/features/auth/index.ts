import { RenewSessionScreen } from './screens/RenewSessionScreen';
import { SignInCodeScreen } from './screens/SignInCodeScreen';
import { SignInScreen } from './screens/SignInScreen';

export { PasskeyOffer } from './components/PasskeyOffer';
export { PasskeysSection } from './components/PasskeysSection';
export { parseEmail } from './domain/credentials';
export { default as authStrings } from './locales/en.json';

/** The screens of a signed-out user. */
export const signInRoutes = { SignIn: SignInScreen, SignInCode: SignInCodeScreen };

export const authRoutes = { RenewSession: RenewSessionScreen };
