export { SplashScreen } from './Splash';
