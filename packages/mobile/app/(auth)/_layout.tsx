export { AuthStack as default } from '../../src/components/auth/AuthStack';
