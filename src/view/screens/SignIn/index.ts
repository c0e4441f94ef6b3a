export { SignInScreen } from './SignIn';
