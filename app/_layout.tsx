export { AppGate as default } from '../src/components/auth/AppGate';
export { CrashScreen as ErrorBoundary } from '../src/components/auth/CrashScreen';
